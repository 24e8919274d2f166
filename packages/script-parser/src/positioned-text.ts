// The output of every source (PDF, OCR, plain text) and the input of the pipeline.
// Coordinates are in points from the top left corner of the upright page. One em is the font size.

export interface Point {
  x: number;
  y: number;
}

/** A straight segment of a drawn line. */
export interface Stroke {
  start: Point;
  end: Point;
}

export interface TextStyle {
  fontFamily: string;
  fontSize: number;
  /** 0xRRGGBB. */
  color: number;
  isBold: boolean;
  isItalic: boolean;
  /** Light or translucent. */
  isFaint: boolean;
  /** At an angle to the page's body text. */
  isRotated: boolean;
}

/** Text in one style on one baseline. `text` ends with a space where the source has one. */
export interface TextSpan {
  text: string;
  left: number;
  right: number;
  baseline: number;
  style: TextStyle;
  isStruck: boolean;
}

export interface PositionedPage {
  height: number;
  spans: TextSpan[];
  /** Text added on top of the script, such as a PDF annotation. */
  notes: TextSpan[];
  strokes: Stroke[];
  /** Total image area divided by the page area. */
  imageCoverage: number;
}

const HALF_X_HEIGHT_EM = 0.3;
const PAGE_MARGIN_FRACTION = 0.08;
// In points. A phone saves a whole email as one tall page.
const MAX_PAGE_MARGIN = 70;

export const DEFAULT_TEXT_STYLE: TextStyle = {
  fontFamily: '',
  fontSize: 12,
  color: 0,
  isBold: false,
  isItalic: false,
  isFaint: false,
  isRotated: false,
};

/** Returns the y coordinate of the middle of the lower-case letters. */
export function getMiddleY(baseline: number, fontSize: number): number {
  return baseline - HALF_X_HEIGHT_EM * fontSize;
}

export function getCenterX({ left, right }: { left: number; right: number }): number {
  return (left + right) / 2;
}

/** Returns whether `span` is where a header or a footer is printed. */
export function isInPageMargin({ baseline }: TextSpan, { height }: PositionedPage): boolean {
  return Math.min(baseline, height - baseline) < Math.min(MAX_PAGE_MARGIN, PAGE_MARGIN_FRACTION * height);
}
