/**
 * Gives the page `window.sqlite`, a handle on the messages between the app and its SQLite worker:
 * `exec(sql)` runs statements on the app's own connection, and `onStatement` sees each one prepared.
 */
exports.tapDatabase = (page) =>
  page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    window.sqlite = {};
    Worker.prototype.postMessage = function (message) {
      const { nativeDatabaseId, source } = message.data ?? {};
      if (source) {
        window.sqlite.exec = (sql) =>
          new Promise((done) => {
            const id = -Math.random();
            this.addEventListener('message', ({ data }) => data.id === id && done());
            post.call(this, { type: 'exec', id, data: { nativeDatabaseId, source: sql } });
          });
        window.sqlite.onStatement?.(source);
      }
      return post.call(this, message);
    };
  });
