import { stripMarks } from '../messages/names';
import { foldLowerCase } from '../policies/search';

const TITLES =
  /^(?:(?:mr|mrs|ms|miss|master|dr|shri|shree|sri|smt|shrimati|kum|prof|adv|capt|col|late|श्री|श्रीमती|डॉ) )+/;
const APOSTROPHES = /['`]/g;
const PUNCTUATION = /[ -/:-@[-`{-~\u0964\u2010-\u2027]+/g;

/** A name in lower case, without the insurer's marks, punctuation and titles. */
const plainName = (name: string) =>
  foldLowerCase(stripMarks(name).toLowerCase())
    .replace(APOSTROPHES, '')
    .replace(PUNCTUATION, ' ')
    .trim()
    .replace(TITLES, '');

/** Equal for names that match. Spaces are left out too, so `R.K. Rao` is `RK Rao`. */
export const personKey = (name: string) => plainName(name).replaceAll(' ', '');

export const nameWords = (name: string): string[] => plainName(name).match(/\S+/g) ?? [];

/** Whether two names have a whole word in common, as one person's do after a marriage or a typo. */
export function sharesAWord(name: string, other: string) {
  const words = nameWords(other);
  return (
    personKey(name) === personKey(other) ||
    nameWords(name).some((word) => word.length > 1 && words.includes(word))
  );
}
