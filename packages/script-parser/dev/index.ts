export { createPasswordProtectedPdf, createScannedPdf, createScreenplayPdf } from './sample-pdfs';
export type { ScreenplayElement } from './script-layout';
