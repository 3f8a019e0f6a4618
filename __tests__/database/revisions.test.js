import { changeBook, keptRead, onBookChange, readBook } from '@/db/connection';
import { attachments } from '@/db/schema/attachments';
import { savedFilters } from '@/db/schema/filters';
import { policies } from '@/db/schema/policies';
import { createQueryStore, readAhead, takeQueryStore } from '@/stores/query-store';
import { csvOf, freshBook, importFile } from '../support/book';

const addFilter = (db, id) =>
  db.insert(savedFilters).values({ id, name: id, filter: {}, sort: 'name' });
const settled = () => new Promise((resume) => setTimeout(resume));

/** A query as a screen holds it, which says whether a write has outdated it. */
async function shown(load) {
  const store = createQueryStore();
  store.getState().request('first', load);
  await settled();
  return () => (store.getState().review(), store.getState().edition > 0);
}

beforeEach(async () => {
  await freshBook();
  await importFile(csvOf([{}]));
});

test('a write outdates only the queries that read its table', async () => {
  const ofPolicies = await shown(() => readBook((db) => db.$count(policies)));
  const ofFilters = await shown(() => readBook((db) => db.$count(savedFilters)));
  await changeBook((db) => addFilter(db, 'a'));
  expect([ofPolicies(), ofFilters()]).toEqual([false, true]);
  await changeBook((db) => db.update(policies).set({ notes: 'x' }));
  expect(ofPolicies()).toBe(true);
});

test('deleting a policy outdates what goes with it', async () => {
  const ofAttachments = await shown(() => readBook((db) => db.$count(attachments)));
  await changeBook((db) => db.delete(policies));
  expect(ofAttachments()).toBe(true);
});

test('a load that a write overtakes is never shown', async () => {
  const store = createQueryStore();
  const seen = [];
  store.subscribe(({ data }) => seen.push(data));
  let overtaking;
  store.getState().request('first', async () => {
    const count = await readBook((db) => db.$count(savedFilters));
    await (overtaking ??= changeBook((db) => addFilter(db, 'a')));
    return count;
  });
  await settled();
  expect(seen).toEqual([1]);
});

test('an answer that was read ahead goes to one screen, and a write outdates it like any other', async () => {
  const load = (extra) => readBook(async (db) => (await db.$count(savedFilters)) + extra);
  await readAhead(load, 10);
  await changeBook((db) => addFilter(db, 'a'));
  const [first, second] = [takeQueryStore(load), takeQueryStore(load)];
  expect([first.getState().data, second.getState().data]).toEqual([10, undefined]);
  first.getState().review();
  expect(first.getState().edition).toBe(1);
});

test('a transaction that writes nothing, or fails, tells nobody', async () => {
  const listener = jest.fn();
  const stop = onBookChange(listener);
  await changeBook((db) => db.$count(policies));
  await expect(
    changeBook(async (db) => [await addFilter(db, 'a'), await addFilter(db, 'a')])
  ).rejects.toThrow();
  stop();
  expect(listener).not.toHaveBeenCalled();
});

test('a kept read runs again only when it could differ, and still ties its callers to its tables', async () => {
  const read = jest.fn(async (db, extra) => (await db.$count(savedFilters)) + extra);
  const kept = keptRead(read);
  expect(await readBook((db) => kept(db, 10))).toBe(10);
  await changeBook((db) => db.update(policies).set({ notes: 'x' }));
  const ofKept = await shown(() => readBook((db) => kept(db, 10)));
  expect(read).toHaveBeenCalledTimes(1);
  expect(await changeBook(async (db) => (await addFilter(db, 'a'), kept(db, 10)))).toBe(11);
  expect(ofKept()).toBe(true);
  expect([await readBook((db) => kept(db, 10)), await readBook((db) => kept(db, 20))]).toEqual([
    11, 21,
  ]);
});
