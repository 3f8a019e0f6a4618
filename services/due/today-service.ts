import { NO_MARKS, readMarks, readOpenPromises } from '@/db/activity-marks';
import { readBook, type Db } from '@/db/connection';
import { dueOf } from '@/rules/due/dues';
import { oldestStandingPromise } from '@/rules/due/promises';
import { promiseUrgency, urgencyOf } from '@/rules/due/urgency';
import type { Day } from '@/types/policy-types';
import { readChased } from './chased-policies';
import { readList } from './due-entries';
import { isUrgent } from './due-view';

const SHOWN = 5;

/** The policy that stands for each client who cannot wait: promises first, then by deadline. */
async function readUrgent(db: Db, today: Day, leadDays: number) {
  const promises = await readOpenPromises(db, today);
  const marks = await readMarks(db, today);
  const marksOf = (number: number) => marks.get(number) ?? NO_MARKS;
  const near = (await readList.Due(db, today, leadDays))
    .filter((entry) => isUrgent(entry, marksOf(entry.number), today))
    .sort((a, b) => a.deadline.day - b.deadline.day || a.fup! - b.fup! || a.number - b.number);
  const come = promises
    .filter(({ number, promisedFor }) => promisedFor <= today && !marksOf(number).hasClientDied)
    .sort((a, b) => b.promisedFor - a.promisedFor || a.number - b.number);
  const byClient = new Map<number, number>();
  for (const { clientId, number } of [...come, ...near]) {
    if (!byClient.has(clientId)) byClient.set(clientId, number);
  }
  return [...byClient.values()];
}

/** Home's Today list: how many clients it has, and the first few. */
export const loadToday = (today: Day, leadDays: number) =>
  readBook(async (db) => {
    const numbers = await readUrgent(db, today, leadDays);
    const rows = (await readChased(db, numbers.slice(0, SHOWN), today)).map((policy) => ({
      policy,
      /** Null for a lapsed policy, whose amount only the insurer can give. */
      amount: policy.status === 'Lapsed' ? null : dueOf(policy, today).total,
      lastContact: policy.lastContact,
      ...(policy.promisedFor === null
        ? urgencyOf(policy, today)!
        : promiseUrgency(policy.promisedFor, today)),
    }));
    return { count: numbers.length, rows };
  });

/** For each of these days, given in order, the clients whose promise will have come by then. */
export async function countPromises(db: Db, days: readonly Day[]) {
  const promises = await readOpenPromises(db, days[0]!);
  return days.map((day) => {
    const oldest = oldestStandingPromise(day);
    const come = promises.filter(({ promisedFor }) => oldest <= promisedFor && promisedFor <= day);
    return new Set(come.map(({ clientId }) => clientId)).size;
  });
}
