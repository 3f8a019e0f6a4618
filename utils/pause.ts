/** Lets the screen draw and other work run. Long work waits with this, never with a timer of its own. */
export const pause = (ms = 0) => new Promise<void>((resume) => setTimeout(resume, ms));
