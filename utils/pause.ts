/** Lets the screen draw and other work run. Long work waits with this, never with a timer of its own. */
export const pause = (ms = 0) =>
  new Promise<void>((resume) => {
    if (ms > 0) return void setTimeout(resume, ms);
    // A browser stretches each of a run of timers to 4 ms, and to a second in a hidden tab.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => (port1.close(), resume());
    port2.postMessage(null);
  });
