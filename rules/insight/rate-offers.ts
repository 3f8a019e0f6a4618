import type { RatedRow, RateOffer } from '@/types/bill-types';
import type { Day } from '@/types/policy-types';
import { dayIn, monthOf } from '@/utils/days';
import { bandOf } from '../policies/commission';
import { billedYear } from './receipts';

type Band = RateOffer['band'];

/** One policy's rows of one band that pay one rate. */
interface Vote {
  policyNo: number;
  doc: Day;
  basisPoints: number;
  /** The policy's own rate, from a due list. */
  ownRate: number | null;
  rows: number;
  differing: number;
}

/** Policies, next to each other by DOC, that are paid the same rate. */
type Run = Vote[];

/** Whether any plan, or any but `except`, is paid this rate in the band. */
type IsPaid = (basisPoints: number, except?: number) => boolean;

/** The insurer's rates are quarters of a percent. A slip in one row seldom is. */
const isRound = ({ basisPoints }: Vote) => basisPoints > 0 && basisPoints % 25 === 0;

/** The half paisa makes up for the insurer's rounding down. */
const ratePaid = ({ premium, commission }: RatedRow) =>
  Math.round(((Math.abs(commission) + 0.5) * 10_000) / Math.abs(premium));

const rateOf = (run: Run) => run[0]!.basisPoints;
const sumOf = (run: Run, key: 'rows' | 'differing') =>
  run.reduce((sum, vote) => sum + vote[key], 0);
const isAgreed = (agreeing: number, all: number) => agreeing * 3 >= all * 2;

function runsOf(votes: Vote[]) {
  const runs: Run[] = [];
  for (const vote of votes) {
    const last = runs[runs.length - 1];
    if (last && rateOf(last) === vote.basisPoints) last.push(vote);
    else runs.push([vote]);
  }
  return runs;
}

/** A policy speaks once, for the rate that most of its rows pay. */
const strongest = (votes: Vote[]) =>
  votes.reduce((best, vote) =>
    (vote.rows - best.rows ||
      +isRound(vote) - +isRound(best) ||
      vote.basisPoints - best.basisPoints) > 0
      ? vote
      : best
  );

/**
 * The rates that a plan pays in one band, oldest sale first. One policy alone is a short payment and
 * no rate, unless it is the oldest or the newest and something else bears it out.
 */
function agreedRuns(planNo: number, votes: Vote[], isPaid: IsPaid): Run[] {
  const isGainsaid = ({ ownRate, basisPoints }: Vote) =>
    ownRate !== null && ownRate !== basisPoints && isPaid(ownRate);
  const isBorneOut = (vote: Vote) =>
    (vote.differing === 0 && vote.ownRate === null) ||
    (!isGainsaid(vote) && isPaid(vote.basisPoints, planNo));
  const without = (runs: Run[], isStray: (vote: Vote, isEnd: boolean) => boolean) =>
    runsOf(
      runs
        .filter(
          (run, at) => run.length > 1 || !isStray(run[0]!, at === 0 || at === runs.length - 1)
        )
        .flat()
    );

  const ends = without(runsOf(votes), (_vote, isEnd) => !isEnd);
  const runs = without(ends, (vote) => !isBorneOut(vote));
  if (runs.length === 0) {
    const likely = votes.filter((vote) => !isGainsaid(vote) && (vote.rows > 1 || isRound(vote)));
    return runsOf(likely).length === 1 && votes.length <= 3 ? [likely] : [];
  }
  const followsDates =
    new Set(runs.map(rateOf)).size === runs.length &&
    runs.every((run, at) => at === 0 || run[0]!.doc > runs[at - 1]!.at(-1)!.doc);
  if (followsDates) return runs;
  const commonest = runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
  const agreeing = votes.filter((vote) => vote.basisPoints === rateOf(commonest));
  return isAgreed(agreeing.length, votes.length) ? [agreeing] : [];
}

/** Rates change on the first of a month, where the policies allow that reading. */
function changeDay(before: Run | undefined, after: Run | undefined) {
  if (!before || !after) return null;
  const first = dayIn(monthOf(after[0]!.doc), 1);
  return first > before.at(-1)!.doc ? first : after[0]!.doc;
}

interface Poll {
  planNo: number;
  band: Band;
  byPolicy: Map<number, Vote[]>;
  rates: Set<number>;
}

function offersOf({ planNo, band, byPolicy }: Poll, polls: Poll[]): RateOffer[] {
  const votes = Array.from(byPolicy.values(), strongest);
  if (!votes.some((vote) => vote.differing > 0)) return [];
  votes.sort((a, b) => a.doc - b.doc);
  const isPaid: IsPaid = (basisPoints, except) =>
    polls.some(
      (poll) => poll.band === band && poll.planNo !== except && poll.rates.has(basisPoints)
    );
  return agreedRuns(planNo, votes, isPaid)
    .map((run, at, runs) => ({
      planNo,
      band,
      basisPoints: rateOf(run),
      soldFrom: changeDay(runs[at - 1], run),
      soldBefore: changeDay(run, runs[at + 1]),
      rows: sumOf(run, 'rows'),
      clears: sumOf(run, 'differing'),
      policyNos: run
        .filter(({ ownRate, basisPoints }) => ownRate !== null && ownRate !== basisPoints)
        .map(({ policyNo }) => policyNo),
    }))
    .filter(({ clears, basisPoints }) => clears > 0 && basisPoints <= 10_000);
}

/** Counts the rates that the bills' rows pay, and finds those that a plan's rows agree on. */
export function openRatePoll() {
  const byPlan = new Map<number, Partial<Record<Band, Poll>>>();

  function count(row: RatedRow, isDifferent: boolean) {
    if (row.premium === 0) return;
    const { policyNo, planNo, doc } = row;
    const band = bandOf(billedYear(doc, row.dueDate));
    const basisPoints = ratePaid(row);
    let bands = byPlan.get(planNo);
    if (!bands) byPlan.set(planNo, (bands = {}));
    const poll = (bands[band] ??= { planNo, band, byPolicy: new Map(), rates: new Set() });
    let votes: Vote[] | undefined = poll.byPolicy.get(policyNo);
    if (!votes) poll.byPolicy.set(policyNo, (votes = []));
    let vote = votes.find((cast) => cast.basisPoints === basisPoints);
    if (!vote) {
      votes.push(
        (vote = { policyNo, doc, basisPoints, ownRate: row[band], rows: 0, differing: 0 })
      );
      poll.rates.add(basisPoints);
    }
    vote.rows += 1;
    if (isDifferent) vote.differing += 1;
  }

  /** One plan and band at a time, so that a large book can pause between them. */
  function* offers() {
    const polls = [...byPlan.values()].flatMap((bands) => Object.values(bands));
    for (const poll of polls) yield offersOf(poll, polls);
  }
  return { count, offers };
}
