import type { Due } from '@/types/due-types';
import type { MessageContext, MessageKind } from '@/types/message-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { Language } from '@/types/profile-types';
import { monthOf } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { formatDay, formatMoney } from '@/utils/format';
import { dueOf, takesPremiums } from '../due/dues';
import { formatPlan } from '../policies/policy-text';
import { statusOn } from '../policies/status';
import { signatureOf } from '../settings/profile';
import { asSms } from './sms';
import { fillTemplate } from './templates';
import { HINDI_MONTHS, WORDING } from './wording';

export type Addressee = PolicyFacts & { isSample?: boolean };

export const clientDay = (day: Day, language: Language) =>
  language === 'hi'
    ? formatDay(day).replace(/[a-z]+/i, HINDI_MONTHS[monthOf(day) % 12]!)
    : formatDay(day);

/** The sentence that fits the case: coming, due today, in grace or past grace. */
export const stageSentence = ({ stage, graceEnds }: Due, language: Language) =>
  fillTemplate(WORDING[language].stages[stage], { date: clientDay(graceEnds, language) });

export const planLine = (policy: PolicyFacts, language: Language) =>
  `${WORDING[language].plan} ${formatPlan(policy)}, ${WORDING[language].modes[policy.mode]}`;

export const totalDue = (policies: readonly PolicyFacts[], today: Day) =>
  policies.reduce((sum, policy) => sum + dueOf(policy, today).total, 0);

function detailLines(policy: PolicyFacts, { dates }: Due, language: Language) {
  const premium = formatMoney(policy.installmentPremium);
  const lines = dates.map((date) => `${clientDay(date, language)}: ${premium}`);
  return [planLine(policy, language), ...lines].join('\n');
}

/** Past grace, the client is warned even when the agent's template leaves {status} out. */
function withStatus(template: string) {
  if (template.includes('{status}')) return template;
  const signed = template.search(/^.*\{signature\}\s*$(?![^])/m);
  return signed > 0
    ? `${template.slice(0, signed)}{status}\n${template.slice(signed)}`
    : `${template}\n{status}`;
}

type Draft = [template: string, values: Record<string, string>];

function dueDraft(policy: PolicyFacts, { profile, templates, today }: MessageContext): Draft {
  const { language } = profile;
  const status = statusOn(policy, today);
  if (!takesPremiums({ fup: policy.fup, status })) {
    throw new AgentError('This policy has no premium to quote.');
  }
  const date = clientDay(policy.fup!, language);
  if (status === 'Lapsed') return [WORDING[language].revival, { date }];
  const due = dueOf(policy, today);
  const template = templates[language].Due;
  return [
    due.stage === 'PastGrace' ? withStatus(template) : template,
    {
      date,
      amount: formatMoney(due.total),
      details: detailLines(policy, due, language),
      status: stageSentence(due, language),
    },
  ];
}

function draftOf(kind: MessageKind, policy: PolicyFacts, context: MessageContext): Draft {
  if (kind === 'Due') return dueDraft(policy, context);
  const { language } = context.profile;
  const date =
    kind === 'Maturity'
      ? clientDay(policy.maturityDate!, language)
      : clientDay(policy.dob ?? context.today, language).replace(/ \d+$/, '');
  return [context.templates[language][kind], { date }];
}

function address([template, values]: Draft, policy: Addressee, { profile }: MessageContext) {
  const text = fillTemplate(template, {
    ...values,
    name: policy.holderName,
    policyNo: policy.policyNo,
    signature: signatureOf(profile),
  });
  return policy.isSample ? `${WORDING[profile.language].sample}\n${text}` : text;
}

/**
 * Words a message to a client, in the profile's language. A lapsed policy's due message invites a
 * revival and has no amount. It throws for the due message of a policy that takes no premiums.
 */
export function composeMessage(
  kind: MessageKind,
  policy: Addressee,
  context: MessageContext,
  channel: 'sms' | 'text'
): string {
  const text = address(draftOf(kind, policy, context), policy, context);
  return channel === 'sms' ? asSms(text, context.profile.language) : text;
}

/** One message with one total for policies in force, addressed to the holder of the first. */
export function composeFamilyMessage(policies: readonly Addressee[], context: MessageContext) {
  const { language } = context.profile;
  const words = WORDING[language];
  const blocks = policies.map((policy) => {
    const due = dueOf(policy, context.today);
    return [
      `${policy.holderName}, ${words.policy} ${policy.policyNo}`,
      detailLines(policy, due, language),
      stageSentence(due, language),
    ].join('\n');
  });
  const amount = formatMoney(totalDue(policies, context.today));
  const first = { ...policies[0]!, isSample: policies.some(({ isSample }) => isSample) };
  return address([words.family, { details: blocks.join('\n\n'), amount }], first, context);
}

/** The subject of an email about these policies. */
export function composeSubject(
  kind: MessageKind,
  policies: readonly PolicyFacts[],
  { profile, today }: Omit<MessageContext, 'templates'>
) {
  const words = WORDING[profile.language];
  if (kind === 'Birthday') return words.birthdayTitle;
  const dueTitle = statusOn(policies[0]!, today) === 'Lapsed' ? words.revivalTitle : words.dueTitle;
  const numbers = policies.map(({ policyNo }) => policyNo).join(', ');
  return `${kind === 'Due' ? dueTitle : words.maturityTitle}: ${numbers}`;
}
