/** A failure whose message is written for the agent. */
export class AgentError extends Error {}

/** The agent stopped the work; there is nothing to report. */
export class Cancelled extends Error {}

function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause && !(error instanceof AgentError)
    ? rootCause(error.cause)
    : error;
}

/** What to show the agent for anything thrown. */
export function explain(error: unknown): string {
  // A query's own error quotes its parameters, which are client data; its cause does not.
  const cause = rootCause(error);
  if (cause instanceof AgentError) return cause.message;
  const detail = String((cause as Partial<Error> | null)?.message ?? cause);
  if (/disk is full|disk I\/O|SQLITE_FULL|no space|quota/i.test(detail)) {
    return 'The phone could not store this. Its storage may be full: free some space and try again. Nothing was changed.';
  }
  return `That did not work. Try again. (${detail.slice(0, 160)})`;
}
