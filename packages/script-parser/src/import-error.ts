export type ImportErrorCode =
  | 'too_large'
  | 'scanned'
  | 'password_required'
  | 'password_incorrect'
  | 'too_few_characters'
  | 'no_dialogue'
  | 'invalid_pdf';

/** An expected refusal of the input. `message` never contains script text, so it is safe to log. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
