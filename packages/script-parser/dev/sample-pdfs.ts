import { deflateSync } from 'node:zlib';
import { concatTransformationMatrix, drawObject, PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { renderPage } from '../src/pdfium/render-page';
import { createPdf, type PdfOptions } from './create-pdf';
import { layOutScript, type LayoutOptions, type ScreenplayElement } from './script-layout';

export function createScreenplayPdf(
  elements: readonly ScreenplayElement[],
  options: LayoutOptions & PdfOptions = {},
): Promise<Uint8Array> {
  return createPdf(layOutScript(elements, options), options);
}

export function createPasswordProtectedPdf(
  elements: readonly ScreenplayElement[],
  password: string,
): Promise<Uint8Array> {
  return createScreenplayPdf(elements, { password });
}

/** Returns a screenplay whose pages are images with no text layer, turned clockwise by `quarterTurnCount`. */
export async function createScannedPdf(
  elements: readonly ScreenplayElement[],
  quarterTurnCount = 0,
): Promise<Uint8Array> {
  const pages = layOutScript(elements);
  const file = { bytes: await createPdf(pages), password: '' };
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const pageIndex of pages.keys()) {
    const { width, height, pixels, pixelsPerPoint } = await renderPage(file, pageIndex, quarterTurnCount);
    const image = document.context.flateStream(pixels, {
      Subtype: 'Image',
      Width: width,
      Height: height,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    const page = document.addPage([width / pixelsPerPoint, height / pixelsPerPoint]);
    const imageName = page.node.newXObject('Scan', document.context.register(image));
    page.pushOperators(
      concatTransformationMatrix(page.getWidth(), 0, 0, page.getHeight(), 0, 0),
      drawObject(imageName),
    );
  }
  return document.save();
}

/** Returns a US Letter page with the uncompressed content stream `operators`, which can use the font /Courier. */
export async function createContentStreamPdf(operators: string): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { node } = document.addPage([612, 792]);
  node.setFontDictionary(PDFName.of('Courier'), document.embedStandardFont(StandardFonts.Courier).ref);
  node.addContentStream(document.context.register(document.context.stream(operators)));
  return document.save({ useObjectStreams: false });
}

/** Returns a PDF of a few kilobytes whose only page inflates to `inflatedByteCount` spaces. */
export async function createInflatingPdf(inflatedByteCount: number): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const contents = deflateSync(deflateSync(Buffer.alloc(inflatedByteCount, ' '), { level: 1 }));
  const stream = document.context.stream(contents, { Filter: ['FlateDecode', 'FlateDecode'] });
  document.addPage().node.addContentStream(document.context.register(stream));
  return document.save();
}
