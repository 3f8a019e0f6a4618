/**
 * Android stops every timer while the app is in the background, which would leave long work stalled
 * with its transaction open. Idle callbacks go straight to React Native's event loop, which keeps
 * running, and take their turn after touches and drawing. Only for waits of a few milliseconds.
 */
export async function pause(ms = 0) {
  const until = performance.now() + ms;
  do await new Promise((resume) => requestIdleCallback(resume));
  while (ms > 0 && performance.now() < until);
}
