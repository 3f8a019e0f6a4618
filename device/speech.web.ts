import type { Listen } from '@/types/speech-types';
import { noOnDeviceSpeech, speechFailure } from '@/utils/speech-errors';

/** The on-device part of the Web Speech API, which TypeScript's own types lack. */
interface LocalRecognition {
  new (): { start(): void; abort(): void };
  available?(options: { langs: string[]; processLocally: true }): Promise<string>;
}

export const listen: Listen = async (onHeard, signal) => {
  const { SpeechRecognition } = window as { SpeechRecognition?: LocalRecognition };
  for (const lang of ['en-IN', 'en-US']) {
    if (
      (await SpeechRecognition?.available?.({ langs: [lang], processLocally: true })) !==
      'available'
    )
      continue;
    if (signal.aborted) return;
    return new Promise((ended, failed) => {
      const recognition = Object.assign(new SpeechRecognition!(), {
        lang,
        processLocally: true,
        interimResults: true,
        onresult: ({ results }: { results: ArrayLike<ArrayLike<{ transcript: string }>> }) =>
          onHeard(Array.from(results, (result) => result[0]?.transcript).join(' ')),
        onerror: ({ error }: { error: string }) =>
          error !== 'aborted' && failed(speechFailure(error)),
        onend: () => ended(),
      });
      signal.addEventListener('abort', () => recognition.abort());
      recognition.start();
    });
  }
  throw noOnDeviceSpeech();
};
