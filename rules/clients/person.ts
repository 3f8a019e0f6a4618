import { kinOf, stripMarks } from '../messages/names';
import { foldLowerCase } from '../policies/search';

const TITLES =
  /^(?:(?:mr|mrs|ms|miss|master|dr|shri|shree|sri|smt|shrimati|kum|prof|adv|capt|col|late|श्री|श्रीमती|डॉ) )+/;
const NOT_PLAIN = /[^a-z ]|^ | $| {2}/;
const APOSTROPHES = /['`]/g;
const PUNCTUATION = /[ -/:-@[-`{-~\u0964\u2010-\u2027]+/g;

/** A name in lower case, without the insurer's marks, punctuation and titles. */
function bareName(name: string) {
  const lower = stripMarks(name).toLowerCase();
  const plain = NOT_PLAIN.test(lower)
    ? foldLowerCase(lower).replace(APOSTROPHES, '').replace(PUNCTUATION, ' ').trim()
    : lower;
  return plain.replace(TITLES, '');
}

export const nameWords = (name: string) => bareName(name).split(' ').filter(Boolean);

/** Equal for names that match. Spaces are left out too, so `R.K. Rao` is `RK Rao`. */
export const personKey = (name: string) => bareName(name).replaceAll(' ', '');

/** Whether two names have a whole word in common, as one person's do after a marriage or a typo. */
export function sharesAWord(name: string, other: string) {
  const words = nameWords(other);
  return (
    personKey(name) === personKey(other) ||
    nameWords(name).some((word) => word.length > 1 && words.includes(word))
  );
}

/** Whether namesakes are marked as of different fathers or husbands. The insurer cuts long names short. */
export function haveOtherKin(name: string, other: string) {
  const [kin, otherKin] = name === other ? [] : [kinOf(name), kinOf(other)];
  if (!kin || !otherKin || kin.relation !== otherKin.relation) return false;
  const [key, otherKey] = [personKey(kin.name), personKey(otherKin.name)];
  return !key.includes(otherKey) && !otherKey.includes(key);
}
