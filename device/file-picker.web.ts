import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/file-types';

export async function pickFile(types = ['*/*']): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: types, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  const read = async () => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, mimeType: file.type, size: file.size, read };
}
