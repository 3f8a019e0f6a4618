import { carryAddedLines } from '@/rules/messages/edits';

const OLD = 'Dear Asha,\nTotal: ₹1,000.00\nThank you,\nAgent';
const NEW = 'Dear Asha,\nTotal: ₹2,000.00\nThank you,\nAgent';

test.each([
  ['at the end', (text) => `${text}\nSee you Sunday`],
  [
    'above the sign-off',
    (text) => text.replace('Thank', 'I will come by.\nBring the bond.\nThank'),
  ],
  ['at the start', (text) => `Happy Pongal!\n${text}`],
])('lines added %s outlast a change of the message', (_where, add) => {
  expect(carryAddedLines(OLD, add(OLD), NEW)).toBe(add(NEW));
});

test('a line whose place has gone comes last', () => {
  const edited = OLD.replace('Total', 'See you Sunday\nTotal');
  expect(carryAddedLines(OLD, edited, NEW)).toBe(`${NEW}\nSee you Sunday`);
});

test('a reworded figure is not carried', () => {
  expect(carryAddedLines(OLD, OLD.replace('Total:', 'Just'), NEW)).toBe(NEW);
});
