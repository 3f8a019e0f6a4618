import { inBlocks, type ByteSink } from '@/utils/byte-source';
import { shareFile } from './file-sharing.web';

const BLOB_BYTES = 2 ** 20;

/** A browser keeps blobs outside the page's memory, and on disk when they are many. */
export async function shareLargeFile<Result>(
  name: string,
  mimeType: string,
  fill: (sink: ByteSink) => Promise<Result>
) {
  const parts: Blob[] = [];
  const keep: ByteSink = async (bytes) => void parts.push(new Blob([bytes as BlobPart]));
  const blocks = inBlocks(BLOB_BYTES, keep);
  const result = await fill(blocks.write);
  await keep(blocks.end());
  await shareFile(name, new Blob(parts), mimeType);
  return result;
}

/** A download is how a browser saves. */
export const saveLargeFile = null;
