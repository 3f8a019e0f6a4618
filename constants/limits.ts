const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 50 * MB,
  rows: 200_000,
  /** More than a spreadsheet can hold, so that a file of blank lines is not read for minutes. */
  lines: 1_100_000,
  /** What a spreadsheet's cell can hold. */
  cellLength: 32_767,
  columns: 500,
  pages: 1_000,
  /** Of one page's drawing, unpacked. A full page of a list has well under 1 MB. */
  pageBytes: 4 * MB,
  sheets: 200,
  /** Of one picked file, with all that is packed inside it. */
  unpackedBytes: 100 * MB,
  zipEntries: 200,
  zipDepth: 5,
};
