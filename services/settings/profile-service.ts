import { followOwnNumbers } from '@/db/client-placing';
import { changeBook, readBook } from '@/db/connection';
import { readProfile, writeProfile } from '@/db/profile-table';
import type { AgentProfile } from '@/types/profile-types';

export const loadProfile = () => readBook(readProfile);

export const saveProfile = (change: Partial<AgentProfile>) =>
  changeBook(async (db) => {
    const { signature } = await readProfile(db);
    await writeProfile(db, change);
    if (change.signature !== undefined) await followOwnNumbers(db, signature);
  });
