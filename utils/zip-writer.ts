import JSZip from 'jszip';
import type { Pace } from './pacing';

export interface ZipEntry {
  path: string;
  bytes: Uint8Array;
  /** Leave off for pictures and PDFs, which are packed already. */
  compresses: boolean;
}

export function zipOf(entries: readonly ZipEntry[], pace: Pace) {
  const zip = new JSZip();
  for (const { path, bytes, compresses } of entries) {
    zip.file(path, bytes, {
      createFolders: false,
      compression: compresses ? 'DEFLATE' : 'STORE',
      compressionOptions: { level: 1 },
    });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array' });
  return new Promise<Uint8Array>((resolve, reject) => {
    let isPacing = false;
    // On a phone JSZip's own pauses are microtasks, which never let the screen draw.
    const breathe = ({ percent }: { percent: number }) => {
      if (isPacing) return;
      isPacing = true;
      stream.pause();
      pace(percent / 100).then(() => {
        isPacing = false;
        stream.resume();
      }, reject);
    };
    stream.accumulate(breathe).then(resolve, reject);
  });
}
