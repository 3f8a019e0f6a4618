import type { Language } from '@/types/profile-types';

// The GSM 03.38 alphabet. A character of its extension takes two places.
const PLAIN = /^[\n\r -_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà{|}~€\f]*$/;
const EXTENSION = /[[\\\]^{|}~€\f]/;

/** One ₹ would more than double the cost of an English SMS. */
export const asSms = (text: string, language: Language) =>
  language === 'en' ? text.replace(/₹(?= ?\d)/g, 'Rs.') : text;

/** How many parts the network splits a message into, and whether it is in the plain alphabet. */
export function smsSize(text: string) {
  const isPlain = PLAIN.test(text);
  const [alone, joined] = isPlain ? [160, 153] : [70, 67];
  let [length, parts, room] = [0, 0, 0];
  for (const character of text) {
    const size = isPlain && EXTENSION.test(character) ? 2 : character.length;
    // A character is never split between two parts.
    if (size > room) [parts, room] = [parts + 1, joined];
    room -= size;
    length += size;
  }
  return { isPlain, parts: length <= alone ? 1 : parts };
}
