import type { Day, PolicyFacts } from '@/types/policy-types';
import { wholeMonths } from '@/utils/days';

// The insurer's lists mark a name as the life assured's (LA) or the proposer's (PR), and add whose
// son, daughter or wife the holder is.

const ROLE = String.raw`L[./]? ?A\.?|LIFE ASSURED|MINOR|P\.?R\.?|PROP\.?|PROPOSER|P/?H`;
const ROLE_MARK = new RegExp(
  String.raw`[([] ?(${ROLE}) ?(?:[)\]]|$)|[-/] ?(${ROLE})(?=$|[ ,/(-])|^(LA|PR) ?[-:] ?| (LA)$`,
  'gi'
);
const KIN_MARK =
  /(?:[ ,(-]|^)(?:([SDWHCFM]) ?[/\\] ?O\b|([SDWC])O(?= ?[-:])|([SW])O(?= \S)|([SDW])\.O\.?(?= ?[-:])|(SON|DAUGHTER|WIFE) OF\b|U ?\/ ?G\b)[-:. ]*/i;
const MAY_BE_MARKED = /[-([/\\:]| (?:of|[sw]o) | la$/i;
const ADULT_MONTHS = 18 * 12;

const tidy = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/^[ ,/&:-]+/, '')
    .replace(/[ ,/&(:-]+$/, '');

/** Whose son, daughter or wife a holder is. */
export interface Kin {
  relation: 'parent' | 'husband';
  name: string;
}

interface NameParts {
  /** The life assured, or the only name that there is. */
  own: string;
  proposer?: string;
  kin?: Kin;
  /** The name is marked as the life assured's, so someone else proposed the policy. */
  hasOtherProposer?: boolean;
  isMarkedMinor?: boolean;
}

const RELATIONS: Record<string, Kin['relation']> = { S: 'parent', D: 'parent', W: 'husband' };

function splitKin(text: string): NameParts {
  const mark = KIN_MARK.exec(text);
  if (!mark || mark.index === 0) return { own: tidy(text) };
  const letter = (mark[1] ?? mark[2] ?? mark[3] ?? mark[4] ?? mark[5] ?? 'S')[0]!.toUpperCase();
  const relative = tidy(text.slice(mark.index + mark[0].length).replace(/\)\s*$/, ''));
  const relation = RELATIONS[letter];
  return { own: tidy(text.slice(0, mark.index)), kin: relation && { relation, name: relative } };
}

function readName(holderName: string): NameParts {
  if (!MAY_BE_MARKED.test(holderName)) return { own: holderName };
  const marks = [...holderName.matchAll(ROLE_MARK)];
  const isProposer = marks.map((mark) => /^p/i.test(mark[1] ?? mark[2] ?? mark[3] ?? ''));
  const pieces = holderName.replace(ROLE_MARK, '\0').split('\0').map(tidy);
  // A mark follows its name, unless the cell starts with one.
  const names = marks.length > 0 && pieces[0] === '' ? pieces.slice(1) : pieces;
  const [assuredAt, proposerAt] = [isProposer.indexOf(false), isProposer.indexOf(true)];
  const [assured, proposer] = [names[assuredAt], names[proposerAt < 0 ? 1 : proposerAt]];
  if (assured && proposer && proposer.search(KIN_MARK) !== 0) {
    return { ...splitKin(assured), proposer: splitKin(proposer).own };
  }
  const { own, kin } = splitKin(holderName.replace(ROLE_MARK, ' ').trim());
  return {
    own: own || holderName,
    kin,
    hasOtherProposer: assuredAt >= 0,
    isMarkedMinor: marks.some(([mark]) => /minor/i.test(mark)),
  };
}

/** The holder's own name, without (LA), (PR), SO-… and their kin. */
export const stripMarks = (holderName: string) => readName(holderName).own;

export const kinOf = (holderName: string) => readName(holderName).kin;

const INITIALS = /^(?:[a-z]{2}|[b-df-hj-np-tv-xz]{3,4})$/;
const SHORT_WORD = /^(?:mrs?|ms|dr|smt|md|om|ed|jo|so|[aeu]l|ud|ur|d[aeiu]|l[aeiu]|ji|bi|ma)$/;

function caseWord(word: string) {
  const lower = word.toLowerCase();
  const isInitials = INITIALS.test(lower) && !SHORT_WORD.test(lower);
  return isInitials ? word.toUpperCase() : lower[0]!.toUpperCase() + lower.slice(1);
}

/** A name all in capitals or all in small letters, in ordinary case. Any other stays as typed. */
function ordinaryCase(name: string) {
  const isMixed = name !== name.toUpperCase() && name !== name.toLowerCase();
  return name.replace(/[a-zÀ-ÖØ-öø-ž]+/gi, (word) =>
    !isMixed || (word.length > 3 && word === word.toUpperCase()) ? caseWord(word) : word
  );
}

export const cleanName = (holderName: string) => ordinaryCase(stripMarks(holderName));

const PAYER_HEADING =
  /^(?:nameof(?:the)?)?(?:proposer|(?:premium)?pay[eo]r|policyowner)s?(?:name)?$/;
const PARENT_HEADING =
  /^(?:nameof(?:the)?)?(?:guardian|parent|father|mother|fatherhusband|parentguardian)s?(?:name)?$/;
const NOBODY =
  /^(?:self|same(?: as .*)?|own|n\W?a\W?|nil|none|no|yes|father|mother|parent|husband|wife|spouse|bank|nach|ecs|sss|salary|employer|\W*do\W*|[ -@]*)$/i;

function namedIn({ details }: Pick<PolicyFacts, 'details'>, heading: RegExp) {
  const found = Object.entries(details ?? {}).find(
    ([title, value]) =>
      heading.test(title.toLowerCase().replace(/[^a-z]/g, '')) && !NOBODY.test(value.trim())
  );
  return found && stripMarks(found[1].trim());
}

/**
 * Who pays for a policy: a proposer that is named, else a child's parent, else the holder. The name
 * is null for a child whose parent nothing names.
 */
export function payerOf(policy: Pick<PolicyFacts, 'holderName' | 'dob' | 'details'>, today: Day) {
  const { own, proposer, kin, hasOtherProposer, isMarkedMinor } = readName(policy.holderName);
  const parent = kin?.relation === 'parent' && kin.name;
  const isChild =
    policy.dob === null ? isMarkedMinor : wholeMonths(policy.dob, today) < ADULT_MONTHS;
  const needsParent = isChild || (hasOtherProposer && policy.dob === null);
  const payer =
    namedIn(policy, PAYER_HEADING) ||
    proposer ||
    (needsParent && (parent || (isChild && namedIn(policy, PARENT_HEADING))));
  const assured = ordinaryCase(own);
  return { assured, name: payer ? ordinaryCase(payer) : isChild ? null : assured };
}
