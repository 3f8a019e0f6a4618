import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { localFile } from './local-file';

// Leave `types` open for CSV files: Android hides many of them behind a text/csv filter.

async function pick(type: string[], multiple: boolean) {
  const { assets } = await getDocumentAsync({ type, multiple });
  return (assets ?? []).map(({ uri, name, mimeType }) => localFile(new File(uri), name, mimeType));
}

/** Empty when the agent cancels. */
export const pickFiles = (types = ['*/*']) => pick(types, true);

export const pickFile = async (types = ['*/*']) => (await pick(types, false))[0] ?? null;
