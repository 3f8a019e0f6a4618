import type { Tone } from '@/constants/theme';
import type { DueStage } from '@/types/due-types';
import type { Day, Mode, Policy } from '@/types/policy-types';
import { addDays, daysBetween, wholeMonths } from '@/utils/days';
import { formatCounted } from '@/utils/format';
import { statusTimeline } from '../policies/status';
import { formatNearDay, STAGE_TONES } from './due-text';
import { lastDayOfGrace, stageReader, takesPremiums } from './dues';

export interface Urgency {
  label: string;
  tone: Tone;
}

/** The next date that matters to an unpaid premium: its own, then the end of grace, then the lapse. */
export interface Deadline {
  stage: DueStage;
  day: Day;
  /** Whether it is near enough for the Today list. */
  isNear: boolean;
}

const NEAR_DAYS: Record<DueStage, number> = { Upcoming: 0, Today: 0, InGrace: 3, PastGrace: 7 };

function lapseDay(fup: Day, mode: Mode) {
  const facts = { mode, fup, statedFup: fup, maturityDate: null, statedStatus: null };
  return addDays(statusTimeline(facts).lapsedAfter!, 1);
}

/** Returns the deadline of a FUP today. Each is worked out once, for use over a whole book. */
export function deadlineReader(today: Day) {
  const stageOf = stageReader(today);
  const known: Partial<Record<Mode, Map<Day, Deadline>>> = {};
  const nearUntil: Partial<Record<DueStage, Day>> = {};
  function work(fup: Day, mode: Mode): Deadline {
    const stage = stageOf(fup, mode);
    const day =
      stage === 'PastGrace'
        ? lapseDay(fup, mode)
        : stage === 'InGrace'
          ? lastDayOfGrace(fup, mode)
          : fup;
    return { stage, day, isNear: day <= (nearUntil[stage] ??= addDays(today, NEAR_DAYS[stage])) };
  }
  return (fup: Day, mode: Mode) => {
    const byFup = (known[mode] ??= new Map<Day, Deadline>());
    if (!byFup.has(fup)) byFup.set(fup, work(fup, mode));
    return byFup.get(fup)!;
  };
}

const FARTHEST_COUNTED_DAYS = 60;

function formatWhen(day: Day, today: Day) {
  const days = daysBetween(today, day);
  if (days > FARTHEST_COUNTED_DAYS) return `in ${formatCounted(wholeMonths(today, day), 'month')}`;
  return days === 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${formatCounted(days, 'day')}`;
}

/** Whole months from FUP to today. A policy can be stated as Lapsed before its FUP has come. */
export const monthsUnpaid = (fup: Day, today: Day) => Math.max(0, wholeMonths(fup, today));

type Standing = Pick<Policy, 'fup' | 'mode' | 'status' | 'maturityDate'>;

/** "Grace ends in 2 days", "Lapses on 10 Jan". Null for a policy that is not known to owe anything. */
export function urgencyOf(policy: Standing, today: Day): Urgency | null {
  if (!takesPremiums(policy)) return null;
  if (policy.status === 'Lapsed') {
    const months = monthsUnpaid(policy.fup!, today);
    return {
      label: months > 0 ? `${formatCounted(months, 'month')} unpaid` : 'Lapsed',
      tone: 'bad',
    };
  }
  const { stage, day } = deadlineReader(today)(policy.fup!, policy.mode);
  const tone = STAGE_TONES[stage];
  if (stage !== 'PastGrace') {
    return {
      label: `${stage === 'InGrace' ? 'Grace ends' : 'Due'} ${formatWhen(day, today)}`,
      tone,
    };
  }
  const { maturityDate } = policy;
  return maturityDate !== null && maturityDate < day
    ? { label: `Matures on ${formatNearDay(maturityDate)}`, tone }
    : { label: `Lapses on ${formatNearDay(day)}`, tone };
}

/** "28 days late", or null before then. */
export const formatLateness = (fup: Day, today: Day) =>
  fup < today ? `${formatCounted(daysBetween(fup, today), 'day')} late` : null;

export function promiseUrgency(promisedFor: Day, today: Day): Urgency {
  if (promisedFor === today) return { label: 'Promised for today', tone: 'warn' };
  return promisedFor > today
    ? { label: `Promised for ${formatNearDay(promisedFor)}`, tone: 'muted' }
    : { label: `Promise of ${formatNearDay(promisedFor)} missed`, tone: 'bad' };
}

/** What the client should be told about the day that they have promised, if anything. */
export function promiseWarning({ status, fup, mode }: Standing, promisedFor: Day, today: Day) {
  if (status !== 'InForce' || fup === null) return null;
  const [graceEnds, lapses] = [lastDayOfGrace(fup, mode), lapseDay(fup, mode)];
  if (promisedFor >= lapses) return `The policy lapses first, on ${formatNearDay(lapses)}.`;
  return today <= graceEnds && graceEnds < promisedFor
    ? `Grace ends first, on ${formatNearDay(graceEnds)}.`
    : null;
}
