import type { TemplateKind } from '@/types/message-types';
import type { PHRASE_GROUPS } from './wordings/en';

export const TEMPLATE_LABELS: Record<TemplateKind, string> = {
  Due: 'Due message',
  Collected: 'Bank or salary due',
  Family: 'Family quote',
  Revival: 'Revival invitation',
  Thanks: 'Thank-you',
  Maturity: 'Maturity message',
  Benefit: 'Survival benefit',
  Birthday: 'Birthday message',
  EarlyBirthday: 'Early birthday wishes',
};

const DUE_HINT = '{details} is the plan, the mode and each installment.';

export const TEMPLATE_HINTS: Partial<Record<TemplateKind, string>> = {
  Due: `${DUE_HINT} {status} is the sentence about grace.`,
  Collected: `${DUE_HINT} {status} says that the premium will be collected, or seems not to have been.`,
  Family: '{details} is each policy, with its installments and its sentence about grace.',
  Revival: '{status} says since when the premium is unpaid, where that is known.',
  Thanks: '{date} is the due date of what was paid. {status} says when the next premium is due.',
};

export const GROUP_LABELS: Record<keyof typeof PHRASE_GROUPS, string> = {
  templates: 'Messages',
  sentences: 'Sentences',
  labels: 'Labels',
  statement: 'Family statement',
  quote: 'Calculator quote',
  brochure: 'Brochures',
};
