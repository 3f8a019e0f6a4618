import type { Addressee, MessageContext, TemplateKind } from '@/types/message-types';
import { formatMoney } from '@/utils/format';
import { dueItem, isCollected, noticeTotal, splitByPayer, type DueItem } from './due-lines';
import { withLine } from './templates';
import type { Voice } from './voice';

export interface Draft {
  template: string;
  values: Record<string, string>;
}

const detailLines = ({ plan, dates, premium }: DueItem) =>
  [plan, ...dates.map((date) => `${date}: ${premium}`)].join('\n');

const policyBlocks = (items: DueItem[], voice: Voice) =>
  items
    .map(
      (item) =>
        `${item.assured}, ${voice.say('policy')} ${item.policyNo}\n${detailLines(item)}\n${item.sentence}`
    )
    .join('\n\n');

/** Until the agent words the family message, it follows their own due message and what that adds. */
function templateFor(kind: TemplateKind, isFamily: boolean, voice: Voice) {
  if (!isFamily) return voice.text(kind);
  const ownFamily = kind === 'Due' ? voice.own('Family') : undefined;
  return withLine(ownFamily ?? voice.own(kind) ?? voice.bundled.Family, 'details');
}

/** The due message of one or more policies in force. */
export function dueDraft(
  policies: readonly Addressee[],
  voice: Voice,
  { profile, today }: MessageContext
): Draft {
  const { counted, apart } = splitByPayer(policies);
  const itemsOf = (some: Addressee[]) => some.map((policy) => dueItem(policy, voice, today));
  const items = itemsOf(counted);
  const only = policies.length === 1 ? items[0]! : null;
  const paysByHand = !isCollected(counted[0]!);
  let template = templateFor(paysByHand ? 'Due' : 'Collected', !only, voice);
  const saysHow = paysByHand && profile.howToPay !== '' && !template.includes(profile.howToPay);
  if (only && (only.stage === 'PastGrace' || !paysByHand)) template = withLine(template, 'status');
  if (saysHow) template = withLine(template, 'howToPay');
  if (apart.length > 0) template = withLine(template, 'apart');
  return {
    template,
    values: {
      policyNo: items.map(({ policyNo }) => policyNo).join(', '),
      plan: [...new Set(counted.map(voice.plan))].join(', '),
      date: voice.day(Math.min(...items.map(({ fup }) => fup))),
      amount: formatMoney(noticeTotal(policies, today)),
      details: only ? detailLines(only) : policyBlocks(items, voice),
      status: only?.sentence ?? '',
      howToPay: saysHow ? `${voice.say('howToPay')}: ${profile.howToPay}` : '',
      apart: `\n${voice.say('collectedApart')}\n${policyBlocks(itemsOf(apart), voice)}\n`,
    },
  };
}
