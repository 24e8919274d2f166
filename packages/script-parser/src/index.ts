export { ImportError, type ImportErrorCode } from './import-error';
export { parsePdf } from './parse-pdf';
export { parseText } from './parse-text';
export { loadPdfium } from './pdfium/pdfium-instance';
