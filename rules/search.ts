const NOT_ASCII = /[^ -~]/;

/** Lower case, without Latin accents, and with a phone keyboard's curly apostrophe made plain. */
export function foldForSearch(text: string): string {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}

export const searchWords = (typed: string) => [...new Set(foldForSearch(typed).match(/\S+/g))];
