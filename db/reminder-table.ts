import { sql } from 'drizzle-orm';
import { amountDue } from '@/rules/due/dues';
import { nextBirthday } from '@/rules/reminders/birthdays';
import type { MessageKind } from '@/types/message-types';
import type { Day } from '@/types/policy-types';
import type { Reminder } from '@/types/reminder-types';
import { valueList } from './bulk';
import type { Db } from './connection';
import { readPolicies, readRateCard } from './policy-table';
import { smsMessages } from './schema/reminders';

/** A birthday without a date stands for the holder's next one. */
export type ReminderRef = [policyNo: number, kind: MessageKind, eventDate: Day | null];

/** Fills in a page of reminders, in the order given. */
export async function readReminders(db: Db, refs: ReminderRef[], today: Day): Promise<Reminder[]> {
  const found = await readPolicies(
    db,
    refs.map(([policyNo]) => policyNo),
    today
  );
  const rates = await readRateCard(db);
  const messages = await db
    .select()
    .from(smsMessages)
    .where(sql`${smsMessages.policyId} in ${valueList(found.map(({ id }) => id))}`);
  return refs.map(([, kind, date], index) => {
    const policy = found[index]!;
    const eventDate = date ?? nextBirthday(policy.dob!, today);
    const sms = messages.find(
      (sms) => sms.policyId === policy.id && sms.kind === kind && sms.eventDate === eventDate
    );
    const amount = kind === 'Due' ? amountDue(policy, today, rates).premium : null;
    return { policy, kind, eventDate, amount, sms: sms ?? null };
  });
}
