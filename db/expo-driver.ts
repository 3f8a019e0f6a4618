import { openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';
import type { SqlDriver } from './driver';

export async function openExpoDriver(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(name);
  return {
    exec: (statements) => database.execAsync(statements),
    async query(source, params) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindParams);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, which would hide the first error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
