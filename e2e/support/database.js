/**
 * Gives the page `window.sqlite`, a handle on the app's own connection in its SQLite worker.
 * `exec(sql)` and `query(sql, params)` send what expo-sqlite would. `onStatement(sql)` sees each of
 * the app's statements start, `onExecuted(sql)` sees a BEGIN or COMMIT end, and `lastReplyAt` is
 * when the worker last answered. `isBusy()` says whether it still owes the app an answer.
 */
exports.tapDatabase = (page) =>
  page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    const waiting = new Map();
    const unanswered = new Set();
    let [worker, nativeDatabaseId, lastId] = [null, null, 0];
    const send = (type, data) =>
      new Promise((resolve, reject) => {
        const id = --lastId;
        waiting.set(id, ({ result, error }) => (error ? reject(error) : resolve(result)));
        post.call(worker, { type, id, data: { nativeDatabaseId, ...data } });
      });

    window.sqlite = {
      isBusy: () => unanswered.size > 0,
      exec: (source) => send('exec', { source }),
      async query(source, params = []) {
        const statement = { nativeStatementId: --lastId };
        await send('prepare', { ...statement, source });
        const { firstRowValues } = await send('run', {
          ...statement,
          bindParams: params,
          bindBlobParams: {},
          shouldPassAsArray: true,
        });
        const rows =
          firstRowValues.length > 0 ? [firstRowValues, ...(await send('getAll', statement))] : [];
        await send('finalize', statement);
        return rows;
      },
    };

    window.Worker = class extends Worker {
      constructor(...args) {
        super(...args);
        // Listening from the start puts this before the app's listener, and so before any drawing.
        this.addEventListener('message', ({ data }) => {
          window.sqlite.lastReplyAt = performance.now();
          waiting.get(data.id)?.(data);
          waiting.delete(data.id);
          unanswered.delete(data.id);
        });
      }
    };

    Worker.prototype.postMessage = function (message) {
      const source = message.data?.source;
      unanswered.add(message.id);
      if (source) {
        [worker, nativeDatabaseId] = [this, message.data.nativeDatabaseId];
        if (message.type === 'exec')
          waiting.set(message.id, () => window.sqlite.onExecuted?.(source));
        window.sqlite.onStatement?.(source);
      }
      return post.call(this, message);
    };
  });
