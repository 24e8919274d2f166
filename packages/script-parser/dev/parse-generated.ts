import type { ParsedScript } from '@rehearsal-reader/contracts';
import { parsePdf } from '../src';
import { createPdf, type PageContent } from './create-pdf';
import { layOutRows } from './script-layout';

/** Returns a page that has `rows` in 12-point Courier, and `overlay` on top of them. */
export function createPage(rows: readonly string[], overlay: Partial<PageContent> = {}): PageContent {
  return { ...overlay, texts: [...layOutRows(rows), ...(overlay.texts ?? [])] };
}

export async function parseGeneratedPages(...pages: PageContent[]): Promise<ParsedScript> {
  return parsePdf(await createPdf(pages));
}

/** Parses a one-page PDF. The parameters are those of `createPage`. */
export function parseRows(rows: readonly string[], overlay?: Partial<PageContent>): Promise<ParsedScript> {
  return parseGeneratedPages(createPage(rows, overlay));
}
