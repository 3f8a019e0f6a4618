const DIGIT_WORDS = [
  'zero शून्य',
  'one एक',
  'two दो',
  'three तीन',
  'four चार',
  'five पांच पाँच',
  'six छह छः',
  'seven सात',
  'eight आठ',
  'nine नौ',
];
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const NUMBERS = new Map([
  ...DIGIT_WORDS.flatMap((words, digit) =>
    words.split(' ').map((word) => [word, `${digit}`] as const)
  ),
  ...TEENS.split(' ').map((word, index) => [word, `${10 + index}`] as const),
  ...TENS.split(' ').map((word, index) => [word, `${20 + index * 10}`] as const),
]);
/** Words that a recogniser writes for a digit, believed only next to another digit. */
const SOUND_ALIKES = new Map(
  Object.entries({ oh: '0', o: '0', won: '1', to: '2', too: '2', for: '4', ate: '8' })
);
const REPEATS = new Map(Object.entries({ double: 2, triple: 3, treble: 3, डबल: 2, ट्रिपल: 3 }));

const digitsOf = (word = '') => (/^\d+$/.test(word) ? word : NUMBERS.get(word));

/** What was said, as a search: "two double zero 7 8" becomes 20078, and names stay as words. */
export function searchFromSpeech(speech: string): string {
  const said = speech.replace(/policy (?:number|no)\b/gi, ' ').match(/[^\s,.?।-]+/g) ?? [];
  const words = said.map((word) => word.toLowerCase());
  let search = '';
  let isInNumber = false;
  let repeat = 1;
  words.forEach((word, index) => {
    const next = words[index + 1] ?? '';
    const isByDigit = isInNumber || repeat > 1 || digitsOf(next) !== undefined || REPEATS.has(next);
    let digits = digitsOf(word) ?? (isByDigit ? SOUND_ALIKES.get(word) : undefined);
    if (REPEATS.has(word) && (digitsOf(next) ?? SOUND_ALIKES.get(next)))
      return void (repeat = REPEATS.get(word)!);
    // "Twenty three" is 23, not 203.
    if (digits && TENS.split(' ').includes(word) && /^[1-9]$/.test(NUMBERS.get(next) ?? ''))
      digits = digits[0];
    if (digits) search += `${isInNumber ? '' : ' '}${digits[0]!.repeat(repeat - 1)}${digits}`;
    else search += ` ${said[index]}`;
    isInNumber = digits !== undefined;
    repeat = 1;
  });
  return search.trim();
}
