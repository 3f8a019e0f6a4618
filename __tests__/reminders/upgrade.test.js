import Database from 'better-sqlite3';
import { fixture, freshBook } from '../support/book';
import { outboxAt, rowsIn } from './outbox';
import { january } from './phone';

/** Opens schema 1's book, with the automatic SMS about Asha Rao's premium in this state. */
async function upgrade(state, tries, openedAt) {
  const old = new Database(fixture('released/v1.db'));
  old.exec("delete from quote_shares; delete from sms_messages where kind = 'Birthday'");
  old
    .prepare('update sms_messages set state = ?, tries = ?, opened_at = ?')
    .run(state, tries, openedAt?.getTime() ?? null);
  await freshBook(old.serialize());
}

const duesIn = async (list) => (await rowsIn(list)).filter(({ kind }) => kind === 'Due');

test.each([
  ['Queued', 0, null, 'Queued'],
  ['Queued', 2, january(5), 'Queued'],
  ['Failed', 1, january(5), 'Queued'],
  ['Failed', 1, january(6, 9, 30), 'Failed'],
  ['Failed', 3, january(4), 'Failed'],
  ['Sent', 0, january(5), 'Sent'],
])(
  'an SMS that was %s after %d tries keeps its place (%#)',
  async (state, tries, openedAt, list) => {
    await upgrade(state, tries, openedAt);
    for (const each of ['Queued', 'Failed', 'Sent']) {
      expect(await duesIn(each)).toMatchObject(each === list ? [{ tries }] : []);
    }
  }
);

test('an SMS that was opened and not confirmed is still asked about', async () => {
  await upgrade('Unconfirmed', 1, january(5));
  expect((await outboxAt()).unconfirmed).toMatchObject({ kind: 'Due', eventDate: 20270110 });
  expect(await duesIn('Queued')).toEqual([]);
});
