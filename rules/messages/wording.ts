import { LANGUAGES, type Language } from '@/types/language-types';
import { LANGUAGE_NAMES } from './languages';

/** @deprecated Use `LanguageChooser`. */
export const LANGUAGE_LABELS = Object.fromEntries(
  LANGUAGES.map((language) => [language, LANGUAGE_NAMES[language].native])
) as Record<Language, string>;
