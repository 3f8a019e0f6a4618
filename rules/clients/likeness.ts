import { nameWords } from './person';

/** Words that people add to a contact's name, and that are no part of it. */
const ASIDES = new Set(
  `lic client customer cust policy holder insurance sir madam mam maam ji bhai bhaiya ben bhabhi didi
  uncle aunty anna akka saheb sahab babu garu mr mrs ms dr shri smt home office work mobile new old jio
  airtel`.split(/\s+/)
);
const JOINED_INITIALS = /^(?!om$)(?:[^aeiouy]{2,3}|[aeiou][^aeiouy])$/;
const NO_LETTER = /[^a-z\u00c0-\u1fff]/g;

/** A name's words and initials, without its titles and asides. */
export function nameParts(name: string): string[] {
  const words = nameWords(name)
    .map((word) => word.replace(NO_LETTER, ''))
    .filter((word) => word !== '' && !ASIDES.has(word));
  return words.flatMap((word) =>
    JOINED_INITIALS.test(word) && /^[a-z]+$/.test(word) ? [...word] : word
  );
}

/** The likeness of two names with the same words, in whatever order. */
export const SAME_NAME = 1;

const isInitial = (part: string) => part.length === 1;

/**
 * How alike two names' parts are, from 0 to `SAME_NAME`. Every part of one must be a part of the
 * other, or its initial. At least two must agree, one of them in full.
 */
export function likeness(parts: readonly string[], otherParts: readonly string[]): number {
  const others = [...otherParts];
  const take = (isMatch: (other: string) => boolean) => {
    const at = others.findIndex(isMatch);
    return at >= 0 && others.splice(at, 1).length > 0;
  };
  let wholeWords = 0;
  const unequal = parts.filter((part) => {
    const isEqual = take((other) => other === part);
    if (isEqual && !isInitial(part)) wholeWords += 1;
    return !isEqual;
  });
  if (wholeWords === 0) return 0;
  if (unequal.length === 0 && others.length === 0) return parts.length > 1 ? SAME_NAME : 0.5;
  const left = unequal.filter(
    (part) => !take((other) => other[0] === part[0] && (isInitial(part) || isInitial(other)))
  );
  const agreeing = parts.length - left.length;
  if (agreeing < 2 || (left.length > 0 && others.length > 0)) return 0;
  const weight = agreeing - (unequal.length - left.length) / 2;
  return (0.9 * weight) / (agreeing + (left.length + others.length) / 2);
}

export const areNamesAlike = (name: string, other: string) =>
  likeness(nameParts(name), nameParts(other)) > 0;
