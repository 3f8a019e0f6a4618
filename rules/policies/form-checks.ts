import { MODE_LABELS } from '@/constants/labels';
import type { Field } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { addMonths, dateOf, dayIn, monthOf } from '@/utils/days';
import { formatDay, formatMoney } from '@/utils/format';
import { isFupUnknown, lastInstallmentDay, STEP_MONTHS } from './installments';

interface Check {
  field: Field;
  /** It is made only when one of these has changed, so an old oddity never stands in an edit's way. */
  about: (keyof PolicyFacts)[];
  /** What is wrong, or anything falsy. */
  find(policy: PolicyFacts, today: Day, before?: PolicyFacts): string | false | null | undefined;
}

const MONTHS_AHEAD = 12;

/** What no policy can have. */
const FAULTS: Check[] = [
  {
    field: 'doc',
    about: ['doc'],
    find: ({ doc }, today) =>
      doc > addMonths(today, MONTHS_AHEAD) && `DOC ${formatDay(doc)} is more than a year ahead.`,
  },
  {
    field: 'dob',
    about: ['dob', 'doc'],
    find: ({ dob, doc }) => dob !== null && dob > doc && 'Date of birth is after DOC.',
  },
  {
    field: 'maturityDate',
    about: ['maturityDate', 'fup'],
    find: ({ maturityDate, fup }) =>
      fup !== null && maturityDate !== null && maturityDate < fup && 'Maturity date is before FUP.',
  },
];

function offSchedule({ doc, fup, mode }: PolicyFacts) {
  if (fup === null) return null;
  const step = STEP_MONTHS[mode];
  const steps = Math.round((monthOf(fup) - monthOf(doc)) / step);
  const nearest = dayIn(monthOf(doc) + steps * step, dateOf(doc));
  const schedule = `${MODE_LABELS[mode].toLowerCase()} premiums from ${formatDay(doc)}`;
  return (
    nearest !== fup &&
    `FUP ${formatDay(fup)} is not one of the ${schedule}. The nearest is ${formatDay(nearest)}.`
  );
}

/** What a policy can have, but is more often a slip. */
const DOUBTS: Check[] = [
  {
    field: 'doc',
    about: ['doc'],
    find: ({ doc }, today) => doc > today && `DOC ${formatDay(doc)} is in the future.`,
  },
  { field: 'fup', about: ['fup', 'doc', 'mode'], find: offSchedule },
  {
    field: 'fup',
    about: ['fup'],
    find: ({ fup, doc }, today) =>
      fup !== null &&
      fup > addMonths(Math.max(doc, today), 2 * MONTHS_AHEAD) &&
      `FUP ${formatDay(fup)} is more than two years ahead, so nothing will be chased until then.`,
  },
  {
    field: 'fup',
    about: ['fup', 'statedFup', 'mode', 'ppt', 'doc'],
    find: (policy, today) =>
      policy.fup === null &&
      policy.mode !== 'SGL' &&
      !isFupUnknown(policy) &&
      lastInstallmentDay(policy) > today &&
      `This policy would be fully paid and never chased, but its premiums run until ${formatDay(lastInstallmentDay(policy))}.`,
  },
  {
    field: 'installmentPremium',
    about: ['mode'],
    find: ({ mode, installmentPremium }, _today, before) =>
      before?.installmentPremium === installmentPremium &&
      (STEP_MONTHS[mode] !== STEP_MONTHS[before.mode] || [mode, before.mode].includes('SGL')) &&
      `The mode is now ${MODE_LABELS[mode]}, but the premium is still ${formatMoney(installmentPremium)}.`,
  },
];

const finder = (checks: Check[]) => (policy: PolicyFacts, today: Day, before?: PolicyFacts) =>
  checks.flatMap(({ field, about, find }) => {
    const message =
      about.some((name) => policy[name] !== before?.[name]) && find(policy, today, before);
    return message ? [{ field, message }] : [];
  });

/** Values that the form refuses although a file's row may have them. */
export const formFaults = finder(FAULTS);

/** Values that the form asks about before it saves. */
export const formDoubts = finder(DOUBTS);
