import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

let pdfiumPromise: Promise<WrappedPdfiumModule> | undefined;

/** Instantiates PDFium once per thread. */
export function loadPdfium(): Promise<WrappedPdfiumModule> {
  pdfiumPromise ??= init({}).then((pdfium) => {
    pdfium.PDFiumExt_Init();
    return pdfium;
  });
  return pdfiumPromise;
}
