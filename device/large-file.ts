import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { inBlocks, type ByteSink } from '@/utils/byte-source';
import { Cancelled } from '@/utils/errors';
import { pause } from '@/utils/pause';
import { outgoingFile } from './file-sharing';

// Files that are too large to hold in memory: `fill` writes them a part at a time.

const WRITE_BYTES = 2 ** 20;
const PICKER_CLOSED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

type Fill<Result> = (sink: ByteSink) => Promise<Result>;

async function filled<Result>(name: string, fill: Fill<Result>) {
  const file = outgoingFile(name);
  const append: ByteSink = async (bytes) => {
    file.write(bytes, { append: true });
    await pause();
  };
  try {
    const blocks = inBlocks(WRITE_BYTES, append);
    const result = await fill(blocks.write);
    await append(blocks.end());
    return { file, result };
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Neither platform tells whether the share sheet sent the file or was closed. */
export async function shareLargeFile<Result>(name: string, mimeType: string, fill: Fill<Result>) {
  const { file, result } = await filled(name, fill);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return result;
}

async function saveInFolder<Result>(name: string, fill: Fill<Result>) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    throw PICKER_CLOSED.includes(error?.code) ? new Cancelled() : error;
  });
  const { file, result } = await filled(name, fill);
  try {
    await file.copy(folder);
    return result;
  } finally {
    file.delete();
  }
}

/** Asks for a folder, and throws unless the whole file is in it. Null where there is no such choice. */
export const saveLargeFile: typeof saveInFolder | null = saveInFolder;
