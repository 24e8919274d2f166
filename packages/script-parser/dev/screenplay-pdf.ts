import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

/** A speech, or with a null `character` a scene heading or an action paragraph. */
export interface ScreenplayElement {
  character: string | null;
  text: string;
}

async function createDocument(elements: readonly ScreenplayElement[]): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Courier);
  let page = document.addPage([612, 792]);
  let y = 720;
  for (const { character, text } of elements) {
    if (y < 140) {
      page = document.addPage([612, 792]);
      y = 720;
    }
    if (character !== null) page.drawText(character, { x: 252, y: (y -= 12), font, size: 12 });
    for (const row of text.match(character === null ? /\S.{0,59}(?=\s|$)/g : /\S.{0,34}(?=\s|$)/g) ?? []) {
      page.drawText(row, { x: character === null ? 108 : 180, y: (y -= 12), font, size: 12 });
    }
    y -= 12;
  }
  return document;
}

export async function createScreenplayPdf(elements: readonly ScreenplayElement[]): Promise<Uint8Array> {
  return (await createDocument(elements)).save();
}

export async function createPasswordProtectedPdf(
  elements: readonly ScreenplayElement[],
  password: string,
): Promise<Uint8Array> {
  const document = await createDocument(elements);
  document.encrypt({ userPassword: password, ownerPassword: password });
  return document.save();
}

export function createScannedPdf(elements: readonly ScreenplayElement[]): Promise<Uint8Array> {
  return createScreenplayPdf(elements.slice(0, 0));
}
