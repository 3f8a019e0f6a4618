import type { MessageKind } from '@/types/message-types';

export const LONGEST_TEMPLATE = 1000;

/** Only a due message may state an amount: a maturity's is the insurer's to work out. */
export const PLACEHOLDERS: Record<MessageKind, string[]> = {
  Due: ['name', 'policyNo', 'amount', 'date', 'details', 'status', 'signature'],
  Maturity: ['name', 'policyNo', 'date', 'signature'],
  Birthday: ['name', 'policyNo', 'date', 'signature'],
};

const PLACEHOLDER = /\{([^{}]*)\}/g;

/** Fills in one pass, so a value that looks like a placeholder stays as it was typed. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  const known = new Map(Object.entries(values));
  return template.replace(PLACEHOLDER, (whole, name: string) => known.get(name) ?? whole);
}

/** Why a template cannot be used, or null. */
export function templateProblem(kind: MessageKind, body: string): string | null {
  if (body.trim() === '') return 'Write the message, or reset it.';
  if (body.length > LONGEST_TEMPLATE) return `Use at most ${LONGEST_TEMPLATE} characters.`;
  const allowed = PLACEHOLDERS[kind];
  const unknown = [...body.matchAll(PLACEHOLDER)].find(([, name]) => !allowed.includes(name!));
  if (unknown) {
    const choices = allowed.map((name) => `{${name}}`).join(', ');
    return `${unknown[0]} is not a placeholder of a ${kind.toLowerCase()} message. Use ${choices}.`;
  }
  return /[{}]/.test(body.replace(PLACEHOLDER, ''))
    ? 'A { or } has no partner. Write a placeholder like {name}.'
    : null;
}
