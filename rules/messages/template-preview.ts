import type { DueStage } from '@/types/due-types';
import type { Language } from '@/types/language-types';
import type { MessageContext, Occasion, TemplateKind } from '@/types/message-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { addDays, addMonths } from '@/utils/days';
import { UNSAID_FACTS } from '../policies/facts';
import { wordMessage } from './messages';

const DAYS_TO_FUP: Record<DueStage, number> = {
  Upcoming: 10,
  Today: 0,
  InGrace: -10,
  PastGrace: -100,
};

const invented = (fup: Day, today: Day, more?: Partial<PolicyFacts>): PolicyFacts => ({
  ...UNSAID_FACTS,
  policyNo: '123456789',
  holderName: 'Asha Rao',
  planNo: 714,
  term: 20,
  ppt: 20,
  mode: 'QLY',
  pptSource: 'term',
  installmentPremium: 2500_00,
  doc: addMonths(fup, -8 * 12),
  statedFup: fup,
  fup,
  maturityDate: addMonths(today, 12 * 12),
  ...more,
});

function inventedOccasion(kind: TemplateKind, stage: DueStage, today: Day): Occasion {
  const fup = addDays(today, DAYS_TO_FUP[stage]);
  const policy = invented(fup, today);
  const soon = addDays(today, 15);
  switch (kind) {
    case 'Due':
      return { kind, policy };
    case 'Collected':
      return { kind: 'Due', policy: { ...policy, paidBy: 'bank' } };
    case 'Family': {
      const other = invented(soon, today, { policyNo: '987654321', holderName: 'Vikram Rao' });
      return { kind: 'Due', policy, family: [other] };
    }
    case 'Revival':
      return { kind: 'Due', policy: invented(addMonths(today, -9), today) };
    case 'Thanks':
      return { kind, policy: invented(addMonths(today, 3), today), paid: [today] };
    case 'Maturity':
      return { kind, policy, eventDate: soon };
    case 'Benefit':
      return { kind, policy: { ...policy, planNo: 720 }, eventDate: soon };
    case 'Birthday':
    case 'EarlyBirthday':
      return { kind: 'Birthday', policy, eventDate: kind === 'Birthday' ? today : soon };
  }
}

/** What a template says to an invented client, in a language that need not be accepted yet. */
export const previewTemplate = (
  kind: TemplateKind,
  language: Language,
  context: MessageContext,
  stage: DueStage = 'Upcoming'
) =>
  wordMessage(
    inventedOccasion(kind, stage, context.today),
    { ...context, profile: { ...context.profile, acceptedLanguages: [language] } },
    language
  );
