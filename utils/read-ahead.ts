/** Gives what `read` makes of each part in turn. The next is read while the caller uses one. */
export async function* readingAhead<Part, Result>(
  parts: Iterable<Part>,
  read: (part: Part) => Promise<Result>
) {
  let [current, next]: (Promise<Result> | undefined)[] = [];
  try {
    for (const part of parts) {
      [current, next] = [next, read(part)];
      // Its failure is met when its turn comes.
      next.catch(() => undefined);
      if (current) yield await current;
    }
    if (next) yield await next;
  } finally {
    // No read may outlast the caller's turn at the book.
    await next?.catch(() => undefined);
  }
}
