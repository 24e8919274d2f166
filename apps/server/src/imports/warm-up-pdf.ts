const EXCHANGES_PER_PAGE = 6;

// `Td` moves relative to the start of the previous row, and `Tj` prints a row.
const EXCHANGE_OPERATORS = `
  144 -24 Td (MARA) Tj -72 -12 Td (You kept the key all this time, and) Tj 0 -12 Td (you never once said so?) Tj
  72 -24 Td (DEV) Tj -36 -12 Td ((quietly)) Tj -36 -12 Td (You never asked for it back.) Tj -72 0 Td`;
const PAGE_OPERATORS = `
  BT /Courier 12 Tf 108 708 Td (INT. KITCHEN - NIGHT) Tj ${EXCHANGE_OPERATORS.repeat(EXCHANGES_PER_PAGE)} ET`;

/** A one-page screenplay. It has no cross-reference table, which PDFium rebuilds. */
export const WARM_UP_PDF = new TextEncoder().encode(`%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
  /Resources << /Font << /Courier << /Type /Font /Subtype /Type1 /BaseFont /Courier >> >> >> >> endobj
4 0 obj << /Length ${PAGE_OPERATORS.length} >> stream
${PAGE_OPERATORS}
endstream endobj
trailer << /Root 1 0 R >>
%%EOF`);
