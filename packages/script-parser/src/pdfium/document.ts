import { ImportError } from '../import-error';
import { runWithPdfium, type Pdfium } from './pdfium-instance';

export interface PdfFile {
  bytes: Uint8Array;
  /** Empty if the user gave none. */
  password: string;
}

const FPDF_ERR_PASSWORD = 4;

/** Copies `bytes` and a zero terminator to the heap. The caller frees the returned pointer. */
function copyToHeap({ api, heap }: Pdfium, bytes: Uint8Array): number {
  const pointer = api.malloc(bytes.length + 1);
  heap.HEAPU8.set(bytes, pointer);
  heap.HEAPU8[pointer + bytes.length] = 0;
  return pointer;
}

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
    if (document === 0) throw createLoadError(api.FPDF_GetLastError(), file);

    const result = read(pdfium, document);
    api.FPDF_CloseDocument(document);
    api.free(passwordPointer);
    api.free(filePointer);
    return result;
  });
}

/** Calls `read` with a page handle. */
export function readPage<Result>(
  { api }: Pdfium,
  document: number,
  pageIndex: number,
  read: (page: number) => Result,
): Result {
  const page = api.FPDF_LoadPage(document, pageIndex);
  if (page === 0) throw new ImportError('invalid_pdf', `PDFium cannot load pageIndex ${pageIndex}`);
  const result = read(page);
  api.FPDF_ClosePage(page);
  return result;
}
