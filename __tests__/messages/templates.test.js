import { previewTemplate } from '@/rules/messages/template-preview';
import { templateWarning } from '@/rules/messages/templates';
import { voiceOf } from '@/rules/messages/voice';
import { bundledWording } from '@/rules/messages/wordings';
import { en } from '@/rules/messages/wordings/en';
import {
  acceptLanguage,
  loadTemplates,
  saveHowToPay,
  saveTemplate,
} from '@/services/messages/template-service';
import { loadProfile } from '@/services/settings/profile-service';
import { DUE_STAGES } from '@/types/due-types';
import { TEMPLATE_KINDS } from '@/types/message-types';
import { freshBook } from '../support/book';
import { contextWith } from './support';

beforeEach(() => freshBook());

test.each([
  ['Due', 'Dear {nmae}', '{nmae} is not a placeholder'],
  ['Due', '{commission}', '{commission} is not a placeholder'],
  ['Due', '{constructor}', '{constructor} is not a placeholder'],
  ['Maturity', 'You get {amount}', '{amount} is not a placeholder'],
  ['Benefit', 'You get {amount}', '{amount} is not a placeholder'],
  ['Due', 'Dear {name', 'has no partner'],
  ['Birthday', ' \n', 'Write the wording'],
  ['Due', 'a'.repeat(1001), 'at most 1000'],
  ['Collected', 'Kindly pay {amount}', 'may pay twice'],
  ['bankInGrace', 'Please pay by {date}', 'may pay twice'],
  ['selfPastGrace', 'You are late.', 'Keep {date} in it'],
  ['months', 'Jan Feb', 'twelve months'],
])('a faulty wording of %s is refused, case %#', async (phrase, body, why) => {
  await expect(saveTemplate(phrase, 'en', body)).rejects.toThrow(why);
  expect(await loadTemplates()).toEqual({});
});

test('a due template with no amount is warned about', () => {
  expect(templateWarning('Due', 'Dear {name}, your premium is due.')).toMatch(/how much is due/);
  expect(templateWarning('Due', en.Due)).toBeNull();
});

test('an edit changes one phrase of one language, and the bundled wording resets it', async () => {
  await saveTemplate('total', 'ta', 'கூடுதல்');
  const templates = await loadTemplates();
  expect(['ta', 'en'].map((language) => voiceOf(language, templates).say('total'))).toEqual([
    'கூடுதல்',
    'Total',
  ]);
  await saveTemplate('total', 'ta', bundledWording('ta').total);
  expect(await loadTemplates()).toEqual({});
});

test('accepted languages and the way to pay are kept', async () => {
  await Promise.all(['ta', 'hi', 'ta'].map(acceptLanguage));
  await saveHowToPay(' UPI a@b ');
  await expect(saveHowToPay('x'.repeat(301))).rejects.toThrow('at most 300');
  expect(await loadProfile()).toMatchObject({
    acceptedLanguages: ['ta', 'hi'],
    howToPay: 'UPI a@b',
  });
});

test.each(TEMPLATE_KINDS)('the preview of %s shows that template', (kind) => {
  const context = contextWith({ own: { [kind]: 'Mine, {name}' } });
  expect(previewTemplate(kind, 'en', context).text).toMatch(/^Mine, Asha Rao/);
});

test.each(DUE_STAGES)('the preview shows the case %s', (stage) => {
  const [start] = en[`self${stage}`].split('{date}');
  expect(previewTemplate('Due', 'en', contextWith(), stage).text).toContain(start);
});
