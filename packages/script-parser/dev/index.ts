export {
  createPasswordProtectedPdf,
  createScannedPdf,
  createScreenplayPdf,
  type ScreenplayElement,
} from './screenplay-pdf';
