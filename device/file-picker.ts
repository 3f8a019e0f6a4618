import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/types/file-types';

/** Leave `types` open for CSV files: Android hides many of them behind a text/csv filter. */
export async function pickFile(types = ['*/*']): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: types })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    mimeType: asset.mimeType ?? copy.type,
    size: copy.size,
    read: () => copy.bytes(),
  };
}
