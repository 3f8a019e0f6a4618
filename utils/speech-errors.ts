import { AgentError } from './errors';

export const noOnDeviceSpeech = () =>
  new AgentError(
    'Voice search works only where speech is recognised on the device itself, and that is not available here. Type to search instead.'
  );

/** The failure for an error code of the Web Speech API, whose codes the phone library shares. */
export function speechFailure(code: string) {
  if (code === 'not-allowed') {
    return new AgentError(
      'The microphone is not allowed. Allow it in the phone’s settings, or type to search.'
    );
  }
  if (code === 'no-speech' || code === 'speech-timeout')
    return new AgentError('Nothing was heard. Try again.');
  return noOnDeviceSpeech();
}
