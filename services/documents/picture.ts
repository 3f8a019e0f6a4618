import { toBase64 } from '@exodus/bytes/base64.js';
import { formatMoment } from '@/utils/format';
import { html } from '@/utils/html';
import { renderReport } from './report';

export const dataUri = (bytes: Uint8Array, mimeType: string) =>
  `data:${mimeType};base64,${toBase64(bytes as Uint8Array<ArrayBuffer>)}`;

/** A picture on one A4 page, under a policy's number. iOS prints only pictures that are inlined. */
export const pictureDocument = (title: string, policyNo: string, savedAt: number, uri: string) =>
  renderReport({
    kicker: `Policy ${policyNo}`,
    title,
    subtitle: `Saved ${formatMoment(savedAt)}`,
    sections: [
      {
        body: html`<img alt="${title}" src="${uri}" style="display:block;margin:auto;max-width:100%;max-height:190mm">`,
      },
    ],
  });
