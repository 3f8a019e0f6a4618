import { changeBook, readBook } from '@/db/connection';
import { readProfile, writeProfile } from '@/db/profile-table';
import type { AgentProfile } from '@/types/profile-types';

export const loadProfile = () => readBook(readProfile);

export const saveProfile = (change: Partial<AgentProfile>) =>
  changeBook((db) => writeProfile(db, change));
