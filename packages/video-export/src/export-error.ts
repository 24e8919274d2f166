type ExportErrorCode = 'unreadable_video' | 'format_mismatch' | 'empty_range' | 'cancelled';

export class ExportError extends Error {
  override readonly name = 'ExportError';
  readonly code: ExportErrorCode;

  constructor(code: ExportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
