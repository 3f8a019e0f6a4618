export async function shareFile(
  name: string,
  content: string | Uint8Array | Blob,
  mimeType: string
) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A browser keeps no copies of its own. */
export function clearFileCopies() {}
