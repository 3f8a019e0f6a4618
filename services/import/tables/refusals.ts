import { AgentError } from '@/utils/errors';
import { formatCount } from '@/utils/format';

export const pastLimit = (limit: number, what: string) =>
  new AgentError(
    `There are more than ${formatCount(limit)} ${what}, which is the limit. Split the file and import each part.`
  );

/** Says which file a refusal is about. */
export async function naming<Result>(name: string, work: () => Result | Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AgentError) error.message = `${name}: ${error.message}`;
    throw error;
  }
}
