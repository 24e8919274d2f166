const namesByText = new Map<string, string>();

/**
 * SQL without parameters can hold several statements, which PostgreSQL cannot prepare. A prepared `select *` would
 * fail after a newer instance adds a column.
 */
function isPreparable(text: string, values: unknown[]): boolean {
  return values.length > 0 && !text.includes('*');
}

/**
 * A connection parses and plans a named statement once. For this server's queries, planning costs more than execution.
 * A connection keeps every name, so SQL text must never vary with a request's content.
 */
export function getStatementName(text: string, values: unknown[]): string | undefined {
  if (!isPreparable(text, values)) return undefined;
  if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
  return namesByText.get(text);
}
