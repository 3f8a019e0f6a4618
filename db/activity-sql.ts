import {
  and,
  between,
  eq,
  inArray,
  lte,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { quietRange } from '@/rules/due/quiet';
import type { ClientEvent, EventKind } from '@/types/activity-types';
import type { Day } from '@/types/policy-types';
import { activity } from './schema/activity';
import { policies } from './schema/policies';

// The questions that every screen asks of the log, as conditions for a query over something else.

const a = activity;

/** An event, by values or by columns of the outer query. Its party is that of `policies` by default. */
export interface EventRef {
  event: EventKind | SQLWrapper;
  eventDate: Day | SQLWrapper;
  policyNo?: number | null | SQLWrapper;
  clientId?: number | SQLWrapper;
}

/** The premium that a row of `policies` owes next, dated as `dueEventOf` dates it. */
export const NEXT_DUE: EventRef = {
  event: 'Due',
  eventDate: sql`coalesce(${policies.statedFup}, ${policies.doc})`,
};

export const refOf = (about: ClientEvent): EventRef => ({
  ...about,
  policyNo: about.policyNo === null ? null : Number(about.policyNo),
});

/** Opened in the outbox, whatever came of it. */
export const isAutoSmsSql = and(eq(a.kind, 'Message'), eq(a.isAutoSms, true))!;

// The plus keeps SQLite on the index of the client or the policy, and off that of the kind.
const isKindSql = (kind: typeof a.kind._.data) => sql`+${a.kind} = ${kind}`;

/** An automatic SMS counts until the agent says that it did not go. A copied text counts once it did. */
export const isSentSql = and(
  isKindSql('Message'),
  or(eq(a.delivery, 'Sent'), and(eq(a.delivery, 'Unconfirmed'), eq(a.isAutoSms, true)))
)!;

export const isContactSql = or(isSentSql, inArray(a.kind, ['Call', 'NoAnswer', 'Promise']))!;

/** Rows of this client, or of a policy that is theirs now, however it came to them. */
const touchesClientSql = (clientId: number | SQLWrapper) =>
  sql`(${a.clientId} = ${clientId} or ${a.policyNo} in (select own.policy_no from policies own where own.client_id = ${clientId}))`;

/** A client's rows. A row follows its policy, and stays with its client while that is out of the book. */
export const isOfClientSql = (clientId: number | SQLWrapper) =>
  sql`(${touchesClientSql(clientId)} and coalesce((select held.client_id from policies held where held.policy_no = ${a.policyNo}), ${a.clientId}) = ${clientId})`;

// A bound number can reach SQLite as a real, which would not divide evenly.
const monthSql = (day: EventRef['eventDate']) => sql`cast(${day} / 100 as integer)`;

/** A file that gives only FUP's month can move its day, so premiums are told apart by month. */
const isSameMonthSql = (day: EventRef['eventDate']) => eq(monthSql(a.eventDate), monthSql(day));

/** Asks about the rows of an event. `onDue` says which of a policy's Due rows are meant. */
function askSql(ref: EventRef, ask: (rows: SQL) => SQL, onDue = isSameMonthSql(ref.eventDate)) {
  const { event, eventDate, policyNo = policies.policyNo, clientId = policies.clientId } = ref;
  const isOnDate = sql`${a.eventDate} = ${eventDate}`;
  const about = (party: SQL, date: SQL) => ask(and(party, sql`${a.event} = ${event}`, date)!);
  const ofPolicy = sql`${a.policyNo} = ${policyNo}`;
  const ofBirthday = about(touchesClientSql(clientId), isOnDate);
  const [ofDue, ofOther] = [about(ofPolicy, onDue), about(ofPolicy, isOnDate)];
  if (typeof event !== 'string') {
    return sql`(case ${event} when 'Birthday' then ${ofBirthday} when 'Due' then ${ofDue} else ${ofOther} end)`;
  }
  return event === 'Birthday' || policyNo === null ? ofBirthday : event === 'Due' ? ofDue : ofOther;
}

const existsSql = (where: SQL) => (rows: SQL) =>
  sql`exists (select 1 from ${a} where ${rows} and ${where})`;

/** Whether the event has a row that meets `where`, a condition on `activity`. */
export const hasActivitySql = (ref: EventRef, where: SQL) => askSql(ref, existsSql(where));

export const countActivitySql = (ref: EventRef, where: SQL) =>
  askSql(ref, (rows) => sql`(select count(*) from ${a} where ${rows} and ${where})`) as SQL<number>;

export function isLatelySql(today: Day) {
  const { from, to } = quietRange(today);
  return between(a.day, from, to);
}

/** Any of a policy's premiums counts, so that a part payment does not bring a second message. */
export const wasSentLatelySql = (ref: EventRef, today: Day) =>
  askSql(ref, existsSql(and(isSentSql, isLatelySql(today))!), sql`true`);

/** A message about a premium also lists the later ones that had fallen due by the day it went. */
const coversDueSql = (fup: EventRef['eventDate']) =>
  sql`(${isSameMonthSql(fup)} or ${fup} between ${a.eventDate} and ${a.day})`;

export const wasEverSentSql = (ref: EventRef) =>
  askSql(ref, existsSql(isSentSql), coversDueSql(ref.eventDate));

/** Whether the client has had a message or a call about the event. A call with no answer is neither. */
export const wasReachedSql = (ref: EventRef) =>
  askSql(
    ref,
    existsSql(or(isSentSql, isKindSql('Call'), isKindSql('Promise'))!),
    coversDueSql(ref.eventDate)
  );

/** The id of the latest message about the event, or null. */
export const lastSentIdSql = (ref: EventRef) =>
  askSql(
    ref,
    (rows) => sql`(select max(${a.id}) from ${a} where ${rows} and ${isSentSql})`,
    coversDueSql(ref.eventDate)
  );

/** A promise is open until the policy's FUP moves past the premium that it was made for. */
const isOpenPromiseSql = (fup: EventRef['eventDate']) =>
  and(isKindSql('Promise'), lte(monthSql(fup), monthSql(a.eventDate)))!;

/** The day of the latest open promise on a premium, or null. */
export const promisedForSql = ({ policyNo = policies.policyNo, eventDate } = NEXT_DUE) =>
  sql<Day | null>`(select ${a.promisedFor} from ${a} where ${and(sql`${a.policyNo} = ${policyNo}`, isOpenPromiseSql(eventDate))} order by ${a.id} desc limit 1)`;

/** A client who has promised a day is left alone about that premium until it comes. */
const isRestingSql = (ref: EventRef, today: Day) =>
  sql`(${ref.event} = 'Due' and coalesce(${promisedForSql(ref)}, 0) > ${today})`;

/** Auto-SMS never repeats a message, and keeps to a skip in the outbox and to a promise. */
export const mayAutoSmsSql = (ref: EventRef, today: Day) =>
  not(
    or(
      wasEverSentSql(ref),
      wasSentLatelySql(ref, today),
      hasActivitySql(ref, and(isKindSql('Skip'), eq(a.isAutoSms, true))!),
      isRestingSql(ref, today)
    )!
  );
