import type { DueStage } from '@/types/due-types';
import type { MessageContext, MessageKind } from '@/types/message-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { addDays, addMonths } from '@/utils/days';
import { UNSAID_FACTS } from '../policies/facts';
import { composeMessage } from './messages';
import { BUNDLED_TEMPLATES } from './wording';

const DAYS_TO_FUP: Record<DueStage, number> = {
  Upcoming: 10,
  Today: 0,
  InGrace: -10,
  PastGrace: -100,
};

/** What a template that is not saved yet would say to an invented client. */
export function previewTemplate(
  kind: MessageKind,
  body: string,
  stage: DueStage,
  profile: MessageContext['profile'],
  today: Day
) {
  const fup = addDays(today, DAYS_TO_FUP[stage]);
  const policy: PolicyFacts = {
    ...UNSAID_FACTS,
    policyNo: '123456789',
    holderName: 'Asha Rao',
    dob: addMonths(today, -40 * 12),
    planNo: 714,
    term: 20,
    ppt: 20,
    mode: 'QLY',
    pptSource: 'term',
    installmentPremium: 2500_00,
    doc: addMonths(fup, -8 * 12),
    statedFup: fup,
    fup,
    maturityDate: addDays(today, 15),
  };
  const { language } = profile;
  const templates = {
    ...BUNDLED_TEMPLATES,
    [language]: { ...BUNDLED_TEMPLATES[language], [kind]: body },
  };
  return composeMessage(kind, policy, { profile, templates, today }, 'text');
}
