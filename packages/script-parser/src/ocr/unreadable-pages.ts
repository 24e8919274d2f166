import { isInPageMargin, type PositionedPage } from '../positioned-text';
import { removeWatermarks } from '../spans/watermarks';

// A casting site stamps a header, a footer and a few marks on a scan. They are not its text layer.
const MIN_BODY_ROW_COUNT = 4;
// An image under this many rows is a background or a letterhead, so a short page with the same image is no scan.
const MIN_FULL_PAGE_ROW_COUNT = 12;
const MIN_SCAN_IMAGE_COVERAGE = 0.3;
// A font without a Unicode mapping yields mostly symbols and control characters.
const MIN_ALPHANUMERIC_FRACTION = 0.6;
const MIN_SAMPLE_LENGTH = 40;
const MAX_SAMPLE_SPAN_COUNT = 20;

function countBodyRows(page: PositionedPage): number {
  const bodySpans = page.spans.filter((span) => !isInPageMargin(span, page));
  return new Set(bodySpans.map((span) => Math.round(span.baseline))).size;
}

function hasUnmappedFont({ spans }: PositionedPage): boolean {
  const sampleStep = Math.ceil(spans.length / MAX_SAMPLE_SPAN_COUNT);
  const text = spans
    .filter((_, index) => index % sampleStep === 0)
    .map((span) => span.text)
    .join('')
    .replace(/[\s_.…*=-]+/g, '');
  const symbolCount = text.match(/[^\p{L}\p{M}\p{N}]/gu)?.length ?? 0;
  return text.length >= MIN_SAMPLE_LENGTH && 1 - symbolCount / text.length < MIN_ALPHANUMERIC_FRACTION;
}

function hasLargeImage(page: PositionedPage): boolean {
  return page.imageCoverage >= MIN_SCAN_IMAGE_COVERAGE;
}

/** Returns the indexes of the pages whose text only OCR can read. */
export function findUnreadablePageIndexes(extractedPages: readonly PositionedPage[]): number[] {
  const pages = removeWatermarks(extractedPages);
  // Text that is drawn as outlines leaves neither spans nor an image.
  if (pages.every((page) => countBodyRows(page) === 0)) return [...pages.keys()];

  const hasBackgroundImages = pages.some(
    (page) => hasLargeImage(page) && countBodyRows(page) >= MIN_FULL_PAGE_ROW_COUNT,
  );
  const minRowCount = hasBackgroundImages ? 1 : MIN_BODY_ROW_COUNT;
  const isScan = (page: PositionedPage): boolean => hasLargeImage(page) && countBodyRows(page) < minRowCount;
  return pages.flatMap((page, pageIndex) => (isScan(page) || hasUnmappedFont(page) ? [pageIndex] : []));
}
