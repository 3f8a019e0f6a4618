import { readPhone } from '../import/cells/contact';
import { searchWords } from './search';

const DASHED_NUMBER = /^[\d–-]+$/;

/** What a search asks for: words that must all occur, or else a whole phone number. */
export function readSearch(typed: string) {
  const phone = readPhone(typed.trim());
  return {
    words: searchWords(typed)
      .map((word) => (DASHED_NUMBER.test(word) ? word.replace(/\D/g, '') : word))
      .filter((word) => word !== ''),
    phone: typeof phone === 'string' ? phone : null,
  };
}
