import { languageFor } from '@/rules/messages/languages';
import { signatureOf } from '@/rules/messages/signature';
import { voiceOf } from '@/rules/messages/voice';
import { loadTemplates } from '@/services/messages/template-service';
import { useProfile } from '@/stores/book-store';
import type { Language } from '@/types/language-types';
import { useBookQuery } from './useBookQuery';

/** How to speak to a client in a language, or else in the agent's. `voice` waits for their wording. */
export function useClientVoice(language: Language | null) {
  const profile = useProfile();
  const { data: templates, error } = useBookQuery(loadTemplates);
  const voice = templates && voiceOf(languageFor({ language }, profile), templates);
  return { voice, signature: signatureOf(profile), error };
}
