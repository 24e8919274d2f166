import { ImportError } from '../import-error';
import { copyToHeap, runWithPdfium, type Pdfium } from './pdfium-instance';

export interface PdfFile {
  bytes: Uint8Array;
  /** Empty if the user gave none. */
  password: string;
}

const FPDF_ERR_PASSWORD = 4;
const NULL_HANDLE = 0;

function createLoadError(errorCode: number, { bytes, password }: PdfFile): ImportError {
  if (errorCode !== FPDF_ERR_PASSWORD) {
    return new ImportError('invalid_pdf', `PDFium returned errorCode ${errorCode} for pdfByteCount ${bytes.length}`);
  }
  return password === ''
    ? new ImportError('password_required', 'the document is encrypted and options.password is empty')
    : new ImportError('password_incorrect', 'options.password does not decrypt the document');
}

/** Calls `read` with a document handle. If `read` throws, the instance is discarded with all its allocations. */
export function readDocument<Result>(
  file: PdfFile,
  read: (pdfium: Pdfium, document: number) => Result,
): Promise<Result> {
  return runWithPdfium((pdfium) => {
    const { api } = pdfium;
    const filePointer = copyToHeap(pdfium, file.bytes);
    const passwordPointer = copyToHeap(pdfium, Buffer.from(file.password));
    const document = api.FPDF_LoadMemDocument(filePointer, file.bytes.length, passwordPointer);
    if (document === NULL_HANDLE) throw createLoadError(api.FPDF_GetLastError(), file);

    const result = read(pdfium, document);
    api.FPDF_CloseDocument(document);
    api.free(passwordPointer);
    api.free(filePointer);
    return result;
  });
}

function loadPage({ api }: Pdfium, document: number, pageIndex: number): number {
  const page = api.FPDF_LoadPage(document, pageIndex);
  if (page === NULL_HANDLE) throw new ImportError('invalid_pdf', `PDFium cannot load pageIndex ${pageIndex}`);
  return page;
}

/** Calls `read` with the handle of the page at `pageIndex`. */
export function readPage<Result>(
  pdfium: Pdfium,
  document: number,
  pageIndex: number,
  read: (page: number) => Result,
): Result {
  const page = loadPage(pdfium, document, pageIndex);
  const result = read(page);
  pdfium.api.FPDF_ClosePage(page);
  return result;
}

/**
 * Calls `read` with the handle of each page. PDFium frees a font and its glyph metrics with the last open page
 * that uses it, so each page stays open until the next one has loaded.
 */
export function readAllPages<Result>(pdfium: Pdfium, document: number, read: (page: number) => Result): Result[] {
  const { api } = pdfium;
  let previousPage = NULL_HANDLE;
  const results = Array.from({ length: api.FPDF_GetPageCount(document) }, (_, pageIndex) => {
    const page = loadPage(pdfium, document, pageIndex);
    api.FPDF_ClosePage(previousPage);
    previousPage = page;
    return read(page);
  });
  api.FPDF_ClosePage(previousPage);
  return results;
}
