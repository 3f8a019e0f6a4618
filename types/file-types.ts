export interface PickedFile {
  name: string;
  mimeType: string;
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}
