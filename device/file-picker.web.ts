import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/file-types';
import type { ByteSource } from '@/utils/byte-source';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

const picked = (file: File): PickedFile & ByteSource => ({
  name: file.name,
  mimeType: file.type,
  size: file.size,
  read: () => bytesOf(file),
  readAt: (start, length) => bytesOf(file.slice(start, start + length)),
});

async function pick(type: string[], multiple: boolean) {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ file }) => picked(file!));
}

export const pickFiles = (types = ['*/*']) => pick(types, true);

export const pickFile = async (types = ['*/*']) => (await pick(types, false))[0] ?? null;
