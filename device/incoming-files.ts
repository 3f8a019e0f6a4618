import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { PickedFile } from '@/types/file-types';
import { AgentError } from '@/utils/errors';
import { localFile } from './local-file';

async function takeShared(): Promise<PickedFile[]> {
  const waiting = getSharedPayloads();
  if (waiting.length === 0) return [];
  try {
    // Resolving a shared link would fetch it.
    if (!waiting.every(({ value }) => /^(?:content|file):/.test(value))) {
      throw new AgentError(
        'That is text or a link. Share the file itself: a PDF, workbook or CSV.'
      );
    }
    const folder = new Directory(Paths.cache, 'incoming');
    folder.create({ idempotent: true });
    const files: PickedFile[] = [];
    for (const { contentUri, originalName, mimeType } of await getResolvedSharedPayloadsAsync()) {
      // Clearing deletes the library's own copies. It gives an address even where its copy failed.
      const [shared, kept] = [new File(contentUri!), new File(folder, randomUUID())];
      if (shared.exists) await shared.copy(kept);
      files.push(localFile(kept, originalName ?? shared.name, mimeType));
    }
    return files;
  } finally {
    clearSharedPayloads();
  }
}

/** Reports, once each, the files that other apps share to this one, those that started it included. */
export function onFilesShared(
  listener: (files: PickedFile[]) => void,
  onFailure: (error: unknown) => void
) {
  // Nothing can be shared to Expo Go, and asking throws there on iOS.
  if (isRunningInExpoGo()) return () => undefined;
  let taking = Promise.resolve();
  const check = () => {
    taking = taking
      .then(takeShared)
      .then((files) => (files.length > 0 ? listener(files) : undefined))
      .catch(onFailure);
  };
  check();
  const subscriptions = [
    Linking.addEventListener('url', check),
    AppState.addEventListener('change', (state) => state === 'active' && check()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
