import fc from 'fast-check';
import { searchFromSpeech } from '@/rules/policies/spoken-search';

test.each([
  ['two double zero 7 8', '20078'],
  ['Policy number 123 456 789.', '123456789'],
  ['triple oh nine', '0009'],
  ['twenty three forty', '2340'],
  ['double 07', '007'],
  ['for to 1', 'for 21'],
  ['Ramesh Kumar', 'Ramesh Kumar'],
  ['O P Sharma four one seven', 'O P Sharma 417'],
  ['दो डबल शून्य सात', '2007'],
  ['constructor', 'constructor'],
])('“%s” searches for “%s”', (speech, search) => expect(searchFromSpeech(speech)).toBe(search));

test('any policy number survives being spoken, with doubles or without', () => {
  const words = 'zero one two three four five six seven eight nine'.split(' ');
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), fc.infiniteStream(fc.boolean()), (number, coin) => {
      const say = (digit) => (coin.next().value ? words[digit] : digit);
      const speech = number.replace(
        /(\d)(\1?)/g,
        (_, digit, twice) => `${twice && 'double '}${say(digit)} `
      );
      expect(searchFromSpeech(speech)).toBe(number);
    })
  );
});
