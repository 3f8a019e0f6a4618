import { getTableColumns } from 'drizzle-orm';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import type { AgentProfile } from '@/types/profile-types';
import type { Db } from './connection';
import { profile } from './schema/profile';

const { id, ...profileColumns } = getTableColumns(profile);

/** The agent's profile, or the defaults, whose name is empty, before onboarding. */
export async function readProfile(db: Db): Promise<AgentProfile> {
  return (await db.select(profileColumns).from(profile).get()) ?? PROFILE_DEFAULTS;
}

export async function writeProfile(db: Db, change: Partial<AgentProfile>) {
  await db
    .insert(profile)
    .values({ ...PROFILE_DEFAULTS, ...change, id: 1 })
    .onConflictDoUpdate({ target: id, set: change });
}
