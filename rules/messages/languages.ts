import type { Language } from '@/types/language-types';
import type { AgentProfile } from '@/types/profile-types';

export const LANGUAGE_NAMES: Record<Language, { english: string; native: string }> = {
  en: { english: 'English', native: 'English' },
  hi: { english: 'Hindi', native: 'हिन्दी' },
  mr: { english: 'Marathi', native: 'मराठी' },
  gu: { english: 'Gujarati', native: 'ગુજરાતી' },
  bn: { english: 'Bengali', native: 'বাংলা' },
  ta: { english: 'Tamil', native: 'தமிழ்' },
  te: { english: 'Telugu', native: 'తెలుగు' },
  kn: { english: 'Kannada', native: 'ಕನ್ನಡ' },
};

/** Hindi · हिन्दी */
export function languageLabel(language: Language) {
  const { english, native } = LANGUAGE_NAMES[language];
  return english === native ? english : `${english} · ${native}`;
}

type Speaker = Pick<AgentProfile, 'language' | 'acceptedLanguages'>;

/** The app itself is in English, so only the other languages wait for the agent to read them. */
export const isAccepted = (language: Language, { acceptedLanguages }: Speaker) =>
  language === 'en' || acceptedLanguages.includes(language);

/** The client's language, else the agent's, and never one that the agent has not accepted. */
export const languageFor = (client: { language?: Language | null }, profile: Speaker): Language =>
  [client.language, profile.language].find(
    (language) => language && isAccepted(language, profile)
  ) ?? 'en';

export const modelWrittenNote = (language: Language) =>
  `This ${LANGUAGE_NAMES[language].english} was written by an AI model, and no native speaker has checked it.`;
