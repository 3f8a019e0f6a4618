// One module, so that the web build splits the library off as one script.
export { parseCellRef, readXls, streamXlsxRows } from 'hucre/xlsx';
export { readXml } from 'hucre/xml';
