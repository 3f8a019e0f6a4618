import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { changeBook, readBook } from '@/db/connection';
import { savedFilters } from '@/db/schema/filters';
import type { SavedFilter } from '@/types/query-types';
import { AgentError } from '@/utils/errors';

export const listSavedFilters = (): Promise<SavedFilter[]> =>
  readBook((db) =>
    db
      .select()
      .from(savedFilters)
      .orderBy(sql`lower(${savedFilters.name})`)
  );

/** Saves a new set, or with an id renames or updates one. */
export function saveFilter({
  id = randomUUID(),
  filter,
  sort,
  ...typed
}: Omit<SavedFilter, 'id'> & { id?: string }) {
  const name = typed.name.trim();
  return changeBook(async (db) => {
    if (name === '') throw new AgentError('Enter a name.');
    const saved = await db.select().from(savedFilters);
    if (saved.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())) {
      throw new AgentError('A saved filter already has that name.');
    }
    await db
      .insert(savedFilters)
      .values({ id, name, filter, sort })
      .onConflictDoUpdate({ target: savedFilters.id, set: { name, filter, sort } });
  });
}

export const deleteSavedFilter = (id: string) =>
  changeBook((db) => db.delete(savedFilters).where(eq(savedFilters.id, id)));
