import { TEMPLATE_KINDS, type TemplateKind } from '@/types/message-types';
import { en, type Phrase } from './wordings/en';

const LONGEST_TEMPLATE = 1000;

const ABOUT_POLICY = ['name', 'policyNo', 'plan'];
const ABOUT_DUE = [...ABOUT_POLICY, 'amount', 'date', 'details', 'status'];
const ABOUT_EVENT = [...ABOUT_POLICY, 'date', 'signature'];

/** Only a premium has an amount: what a policy pays out is the insurer's to work out. */
const PLACEHOLDERS: Record<TemplateKind, string[]> = {
  Due: [...ABOUT_DUE, 'howToPay', 'signature'],
  Collected: [...ABOUT_DUE, 'signature'],
  Family: [...ABOUT_POLICY, 'amount', 'details', 'howToPay', 'signature'],
  Revival: [...ABOUT_POLICY, 'status', 'signature'],
  Thanks: [...ABOUT_POLICY, 'amount', 'date', 'status', 'signature'],
  Maturity: ABOUT_EVENT,
  Benefit: ABOUT_EVENT,
  Birthday: ABOUT_EVENT,
  EarlyBirthday: ABOUT_EVENT,
};

const PLACEHOLDER = /\{([^{}]*)\}/g;

const namesIn = (text: string) => [...text.matchAll(PLACEHOLDER)].map(([, name]) => name!);

export const isTemplate = (phrase: Phrase): phrase is TemplateKind =>
  TEMPLATE_KINDS.some((kind) => kind === phrase);

/** A template may use any of its placeholders. Any other phrase must use all of them. */
export const placeholdersOf = (phrase: Phrase) =>
  isTemplate(phrase) ? PLACEHOLDERS[phrase] : namesIn(en[phrase]);

/** Fills in one pass, so a value that looks like a placeholder stays as it was typed. */
export function fillTemplate(template: string, values: Record<string, string | number>): string {
  const known = new Map(Object.entries(values));
  return template.replace(PLACEHOLDER, (whole, name: string) => String(known.get(name) ?? whole));
}

const OWN_CURRENCY = /(?:\b(?:Rs\.?|INR)|₹|रु\.?) ?(?=\{amount\})/gi;

/**
 * The same, without the lines that held only a placeholder with nothing to say, and without a
 * currency before {amount}, which brings its own.
 */
export const fillMessage = (template: string, values: Record<string, string>) =>
  fillTemplate(
    template
      .replace(OWN_CURRENCY, '')
      .replace(/^ *\{(\w+)\} *(?:\n|$)/gm, (line, name) => (values[name] === '' ? '' : line)),
    values
  ).trim();

const TO_LAST_FACT = /^[^]*\{(?:policyNo|plan|amount|date|details|status|howToPay|apart)\}/;
const TO_GREETING = /^[^]*?\{name\}/;
const SENTENCE_END = /(?:^|[^\s.]{4})[.!?।](?=\s+[^\d\s]|\s*$)/;

/** The end of the line that `start` is on or, on a last line, of its sentence. */
function breakAfter(body: string, start: number) {
  const lineEnd = body.indexOf('\n', start);
  if (lineEnd >= 0) return lineEnd;
  const sentence = SENTENCE_END.exec(body.slice(start));
  return sentence ? start + sentence.index + sentence[0].length : body.length;
}

/**
 * A template with a placeholder that it left out, on a line of its own. That line follows the last
 * fact, or the greeting, so it comes before the sign-off however that is written.
 */
export function withLine(template: string, name: string, place: 'facts' | 'greeting' = 'facts') {
  if (template.includes(`{${name}}`)) return template;
  const signed = template.lastIndexOf('{signature}');
  const body = signed > 0 ? template.slice(0, signed) : template;
  const before = (place === 'facts' && TO_LAST_FACT.exec(body)) || TO_GREETING.exec(body);
  const at = breakAfter(body, before?.[0].length ?? 0);
  const after = template.slice(at).replace(/^ *\n?/, '');
  return `${template.slice(0, at).trimEnd()}\n{${name}}${after && `\n${after}`}`;
}

export const asksToPay = (text: string) =>
  /\b(?:please|kindly|pl[sz]\.?|request you to) +(?:pay|remit|deposit)\b/i.test(text);

/** Why the agent's wording of a phrase cannot be used, or null. */
export function templateProblem(phrase: Phrase, body: string): string | null {
  if (body.trim() === '') return 'Write the wording, or reset it.';
  if (body.length > LONGEST_TEMPLATE) return `Use at most ${LONGEST_TEMPLATE} characters.`;
  const [allowed, used] = [placeholdersOf(phrase), namesIn(body)];
  const unknown = used.find((name) => !allowed.includes(name));
  if (unknown !== undefined) {
    const choices = allowed.map((name) => `{${name}}`).join(', ');
    return `{${unknown}} is not a placeholder here.${choices && ` Use ${choices}.`}`;
  }
  if (/[{}]/.test(body.replace(PLACEHOLDER, ''))) {
    return 'A { or } has no partner. Write a placeholder like {name}.';
  }
  const missing = !isTemplate(phrase) && allowed.find((name) => !used.includes(name));
  if (missing) return `Keep {${missing}} in it.`;
  if (phrase === 'months' && body.trim().split(/\s+/).length !== 12) {
    return 'Write the twelve months from January, with a space between them.';
  }
  return /^(?:Collected$|bank|salary)/.test(phrase) && asksToPay(body)
    ? 'This goes to clients whose bank or employer pays. Asked to pay, they may pay twice.'
    : null;
}

/** What the agent should know before saving a template that can be used. */
export function templateWarning(phrase: Phrase, body: string): string | null {
  const statesAmount = body.includes('{amount}') || body.includes('{details}');
  return (phrase === 'Due' || phrase === 'Collected') && !statesAmount
    ? 'This message does not say how much is due. Add {amount} or {details}.'
    : null;
}
