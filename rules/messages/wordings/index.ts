/* eslint-disable @typescript-eslint/no-require-imports -- A file runs only once it is required. */
import type { Language } from '@/types/language-types';
import { en, type Wording } from './en';

const LOADERS: Record<Language, () => Wording> = {
  en: () => en,
  hi: () => require('./hi').hi,
  mr: () => require('./mr').mr,
  gu: () => require('./gu').gu,
  bn: () => require('./bn').bn,
  ta: () => require('./ta').ta,
  te: () => require('./te').te,
  kn: () => require('./kn').kn,
};

export const bundledWording = (language: Language) => LOADERS[language]();
