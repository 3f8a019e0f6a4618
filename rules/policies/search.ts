const NOT_ASCII = /[^ -~]/;

/** Lower-case text without Latin accents, and with a phone keyboard's curly apostrophe made plain. */
export function foldLowerCase(lower: string): string {
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}

export const searchWords = (typed: string) => [
  ...new Set(foldLowerCase(typed.toLowerCase()).match(/\S+/g)),
];
