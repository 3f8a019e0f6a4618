/* eslint-disable @typescript-eslint/no-require-imports -- A file runs only once it is required. */
import type { Language } from '@/types/language-types';
import { en, type Wording } from './en';

const LOADERS: Record<Language, () => Wording> = {
  en: () => en,
  hi: () => require('./hi').hi,
  mr: () => require('./mr').mr,
  gu: () => require('./gu').gu,
  bn: () => en,
  ta: () => en,
  te: () => en,
  kn: () => en,
};

export const bundledWording = (language: Language) => LOADERS[language]();
