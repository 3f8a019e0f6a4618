import type { ClientDetails } from '@/types/client-types';
import { foldLowerCase } from '../policies/search';

const TITLES = /^(?:(?:mr|mrs|ms|miss|dr|shri|sri|smt|prof|late) )+/;
const PUNCTUATION = /[ -/:-@[-`{-~]+/g;

/** A name without its case, punctuation and titles. */
export const personKey = (name: string) =>
  foldLowerCase(name.toLowerCase())
    .replace(PUNCTUATION, ' ')
    .trim()
    .replace(TITLES, '')
    .replaceAll(' ', '');

type Person = Pick<ClientDetails, 'dob' | 'phone'>;

/** Whether two holders with one `personKey` are one client. A name alone joins nobody. */
export const isSamePerson = (a: Person, b: Person) =>
  a.dob !== null && b.dob !== null ? a.dob === b.dob : a.phone !== null && a.phone === b.phone;
