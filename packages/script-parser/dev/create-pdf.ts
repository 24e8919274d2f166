import {
  concatTransformationMatrix,
  degrees,
  PDFDocument,
  PDFHexString,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Point } from '../src/positioned-text';

// Coordinates are in points from the top left corner of the upright page.

export interface PrintedText extends Point {
  text: string;
  font?: keyof typeof StandardFonts;
  fontSize?: number;
  /** Red, green and blue, from 0 to 1. */
  color?: [number, number, number];
  opacity?: number;
  angleDegrees?: number;
}

interface Annotation {
  subtype: 'FreeText' | 'Line' | 'Ink' | 'StrikeOut' | 'Highlight';
  /** The vertices of a line, or two opposite corners of a rectangle. */
  points: Point[];
  text?: string;
}

export interface PageContent {
  texts: PrintedText[];
  polylines?: Point[][];
  annotations?: Annotation[];
}

export interface PdfOptions {
  pageSize?: [number, number];
  /** Store each page's content sideways, with a /Rotate entry that displays it upright. */
  isSideways?: boolean;
  password?: string;
}

const LETTER_PAGE_SIZE: [number, number] = [612, 792];

function addAnnotation(page: PDFPage, { subtype, points, text = '' }: Annotation): void {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => page.getHeight() - y);
  const [left, bottom, right, top] = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  const vertices = points.flatMap(({ x, y }) => [x, page.getHeight() - y]);
  const quadrilateral = { QuadPoints: [left, top, right, top, left, bottom, right, bottom] };
  const geometry = {
    FreeText: {},
    Line: { L: vertices },
    Ink: { InkList: [vertices] },
    StrikeOut: quadrilateral,
    Highlight: quadrilateral,
  };
  const { context } = page.doc;
  const dictionary = {
    Type: 'Annot',
    Subtype: subtype,
    Rect: [left, bottom, right, top],
    Contents: PDFHexString.fromText(text),
  };
  page.node.addAnnot(context.register(context.obj({ ...dictionary, ...geometry[subtype] })));
}

export async function createPdf(
  pages: readonly PageContent[],
  { pageSize = LETTER_PAGE_SIZE, isSideways = false, password }: PdfOptions = {},
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const [width, height] = pageSize;
  const fonts: Partial<Record<keyof typeof StandardFonts, PDFFont>> = {};

  for (const { texts, polylines = [], annotations = [] } of pages) {
    const page = document.addPage(isSideways ? [height, width] : pageSize);
    if (isSideways) {
      page.setRotation(degrees(90));
      page.pushOperators(concatTransformationMatrix(0, 1, -1, 0, height, 0));
    }
    for (const { text, x, y, font = 'Courier', fontSize = 12, color, opacity, angleDegrees = 0 } of texts) {
      fonts[font] ??= document.embedStandardFont(StandardFonts[font]);
      page.drawText(text, {
        x,
        y: height - y,
        font: fonts[font],
        size: fontSize,
        color: color && rgb(...color),
        opacity,
        rotate: degrees(angleDegrees),
      });
    }
    for (const points of polylines) {
      const path = `M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`;
      page.drawSvgPath(path, { x: 0, y: height, borderColor: rgb(0, 0, 0), borderWidth: 1 });
    }
    for (const annotation of annotations) addAnnotation(page, annotation);
  }
  if (password !== undefined) document.encrypt({ userPassword: password, ownerPassword: password });
  return document.save({ useObjectStreams: false });
}
