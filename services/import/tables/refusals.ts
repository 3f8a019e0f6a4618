import { IMPORT_LIMITS } from '@/constants/limits';
import { AgentError, Cancelled } from '@/utils/errors';
import { formatCount } from '@/utils/format';

export const pastLimit = (limit: number, what: string) =>
  new AgentError(
    `There are more than ${formatCount(limit)} ${what}, which is the limit. Split the file and import each part.`
  );

export const tooManyTogether = () =>
  new AgentError(
    `With the files before it, this makes more than ${formatCount(IMPORT_LIMITS.rows)} rows, which is the limit for one sync. Import a few months at a time, in any order.`
  );

export const tooLarge = (start: string, bytes: number) =>
  new AgentError(
    `${start} more than ${bytes / 2 ** 20} MB, which is the limit. Split the file and import each part.`
  );

export const cellTooLong = (row: number) =>
  new AgentError(
    `Row ${row} has a cell of more than ${formatCount(IMPORT_LIMITS.cellLength)} characters, which is the limit. Shorten it and save the file again.`
  );

/** Whatever a library throws over a file is the file's fault, in words for the agent. */
export async function blaming<Result>(
  messageOf: (error: unknown) => string,
  work: () => Promise<Result>
) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AgentError || error instanceof Cancelled) throw error;
    throw new AgentError(messageOf(error), { cause: error });
  }
}

/** Says which file a refusal is about. */
export async function naming<Result>(name: string, work: () => Result | Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AgentError) error.message = `${name}: ${error.message}`;
    throw error;
  }
}
