import type { Language } from '@/types/language-types';
import type { MessageContext, Occasion, Outgoing } from '@/types/message-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { formatMoney } from '@/utils/format';
import { isFupUnknown } from '../policies/installments';
import { isCoverOnly } from '../policies/plan-directory';
import { statusOn } from '../policies/status';
import { signatureOf } from './signature';
import { dueDraft, type Draft } from './due-draft';
import { greeting, isCollected } from './due-lines';
import { languageFor } from './languages';
import { cleanName } from './names';
import { asSms } from './sms';
import { asksToPay, fillMessage, withLine } from './templates';
import { voiceOf, type Voice } from './voice';
import type { Phrase } from './wordings/en';

/** Whether there is anything of this kind to tell the policy's client. */
export function canMessage(kind: Occasion['kind'], policy: PolicyFacts, today: Day) {
  const status = statusOn(policy, today);
  if (kind === 'Due') return status === 'Lapsed' || (status === 'InForce' && policy.fup !== null);
  if (kind === 'Maturity' && policy.maturityDate === null) return false;
  if ((kind === 'Maturity' || kind === 'Benefit') && status === 'Surrendered') return false;
  return status !== 'Closed';
}

/** Whether premiums had stopped before the policy matured, or have by today if it has not. */
function hadLapsed(policy: PolicyFacts, today: Day) {
  const statedStatus = policy.statedStatus === 'Matured' ? null : policy.statedStatus;
  const day = Math.min(today, policy.maturityDate ?? today);
  return statusOn({ ...policy, statedStatus }, day) === 'Lapsed';
}

/** A policy can be stated as Lapsed with a FUP that is not known, or still to come. */
const unpaidSince = ({ fup }: PolicyFacts, voice: Voice, today: Day) =>
  fup !== null && fup < today ? voice.say('unpaidSince', { date: voice.day(fup) }) : '';

function afterPayment(policy: PolicyFacts, voice: Voice, today: Day) {
  if (policy.fup === null) return isFupUnknown(policy) ? '' : voice.say('lastPremium');
  return (
    unpaidSince(policy, voice, today) || voice.say('nextPremium', { date: voice.day(policy.fup) })
  );
}

const policiesOf = (occasion: Occasion) => [
  occasion.policy,
  ...(occasion.kind === 'Due' ? (occasion.family ?? []) : []),
];

/** An invitation to revive, with a line for each other lapsed policy that it covers. */
function withOthersLapsed(draft: Draft, [first, ...others]: PolicyFacts[], voice: Voice): Draft {
  if (others.length === 0) return draft;
  const lines = others.map((policy) => {
    const assured = cleanName(policy.holderName);
    const whose = assured === cleanName(first!.holderName) ? '' : `${assured}, `;
    return `${whose}${voice.say('policy')} ${policy.policyNo}, ${voice.plan(policy)}`;
  });
  return {
    template: withLine(draft.template, 'apart'),
    values: { ...draft.values, apart: [voice.say('alsoLapsed'), ...lines].join('\n') },
  };
}

function maturityPhrase(policy: PolicyFacts, today: Day) {
  if (isCoverOnly(policy.planNo)) return 'coverEnds';
  return hadLapsed(policy, today) ? 'lapsedMaturity' : 'Maturity';
}

function draftOf(occasion: Occasion, voice: Voice, context: MessageContext): [Phrase, Draft] {
  const { policy } = occasion;
  const { today } = context;
  const policies = policiesOf(occasion);
  const draft = (kind: Phrase, values: Draft['values']): Draft => {
    const isUnfit = policies.some(isCollected) && asksToPay(voice.text(kind));
    return { template: isUnfit ? voice.bundled[kind] : voice.text(kind), values };
  };
  switch (occasion.kind) {
    case 'Due': {
      if (statusOn(policy, today) !== 'Lapsed')
        return ['dueTitle', dueDraft(policies, voice, context)];
      const invitation = draft('Revival', { status: unpaidSince(policy, voice, today) });
      return ['revivalTitle', withOthersLapsed(invitation, policies, voice)];
    }
    case 'Thanks':
      return [
        'thanksTitle',
        draft('Thanks', {
          amount: formatMoney(occasion.paid.length * policy.installmentPremium),
          date: occasion.paid.map(voice.day).join(', '),
          status: afterPayment(policy, voice, today),
        }),
      ];
    case 'Maturity': {
      const kind = maturityPhrase(policy, today);
      return ['maturityTitle', draft(kind, { date: voice.day(occasion.eventDate) })];
    }
    case 'Benefit':
      return ['benefitTitle', draft('Benefit', { date: voice.day(occasion.eventDate) })];
    case 'Birthday': {
      const kind = occasion.eventDate > today ? 'EarlyBirthday' : 'Birthday';
      const date = voice.dayOfYear(occasion.eventDate);
      return ['birthdayTitle', draft(kind, { date, name: cleanName(policy.holderName) })];
    }
    case 'Enquiry':
      return ['policy', draft('enquiry', { number: occasion.number, enquiry: occasion.enquiry })];
  }
}

/**
 * Words a message in the client's language, or in the one given. The due message of a lapsed policy
 * invites a revival and has no amount. It throws where `canMessage` is false.
 */
export function wordMessage(
  occasion: Occasion,
  context: MessageContext,
  chosen?: Language | null
): Outgoing & { language: Language } {
  const { kind, policy } = occasion;
  const { profile, templates, today } = context;
  if (!canMessage(kind, policy, today)) {
    throw new AgentError(
      kind === 'Due' ? 'This policy has no premium to quote.' : 'This policy has no such message.'
    );
  }
  const language = languageFor({ language: chosen ?? policy.language }, profile);
  const voice = voiceOf(language, templates);
  const policies = policiesOf(occasion);
  const [title, { template, values }] = draftOf(occasion, voice, context);
  const assured = cleanName(policy.holderName);
  const name = values.name ?? greeting(policies, voice, today);
  const namesAssured =
    (policies.length === 1 || title === 'revivalTitle') && !name.includes(assured);
  const body = fillMessage(namesAssured ? withLine(template, 'assured', 'greeting') : template, {
    name,
    assured: `${voice.say('holder')}: ${assured}`,
    policyNo: policy.policyNo,
    plan: voice.plan(policy),
    signature: signatureOf(profile),
    ...values,
  });
  const text = policies.some(({ isSample }) => isSample) ? `${voice.say('sample')}\n${body}` : body;
  const numbers = policies.map(({ policyNo }) => policyNo).join(', ');
  return {
    language,
    text,
    sms: asSms(text, language),
    subject: kind === 'Birthday' ? voice.say(title) : `${voice.say(title)}: ${numbers}`,
    phone: policy.phone,
    email: policy.email,
  };
}
