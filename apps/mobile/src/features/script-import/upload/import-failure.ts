import { FREE_IMPORT_LIMIT, MAX_OCR_PAGE_COUNT, MAX_PAGE_COUNT, MAX_PDF_BYTE_COUNT } from '@rehearsal-reader/contracts';
import type { ImportOptions } from '../../../api/import-api';
import type { ImportErrorCode } from './run-import';

/** An action that uploads the same content again. */
export type RetryAction = 'retry' | 'subscribe' | 'enterPassword' | 'useOcr' | 'allowSingleCharacter';

export interface ImportFailure {
  title: string;
  /** The cause, in the user's words. */
  message: string;
  /** Null when no upload of this content can succeed. */
  retryAction: RetryAction | null;
  /** Whether pasted or corrected text would avoid the failure. */
  canEnterText: boolean;
}

type FailureTable = Partial<Record<ImportErrorCode, ImportFailure>>;

const UNREADABLE_TITLE = "Couldn't read this file; try a text-based PDF";
const MAX_PDF_MEGABYTE_COUNT = MAX_PDF_BYTE_COUNT / 1024 ** 2;

function createContentFailure(title: string, message: string, retryAction: RetryAction | null = null): ImportFailure {
  return { title, message, retryAction, canEnterText: true };
}

function createTransientFailure(title: string, message: string): ImportFailure {
  return { title, message, retryAction: 'retry', canEnterText: false };
}

const TIMEOUT_FAILURE = createContentFailure(
  'Parsing took too long; try again',
  "Trying again won't use an extra import.",
  'retry',
);
const PASSWORD_FAILURE = createContentFailure(
  'This PDF is locked',
  "Look for the password in casting's email. It's used once and isn't saved.",
  'enterPassword',
);
const SERVER_FAILURE = createTransientFailure('Something went wrong on our side', 'Try again in a moment.');

const GENERAL_FAILURES: FailureTable = {
  offline: createTransientFailure(
    'Import needs a connection; try again',
    "Your sides will wait in Scripts. Trying again won't use an extra import.",
  ),
  rate_limited: createTransientFailure('Too many imports at once', 'Wait a few minutes and try again.'),
  server_busy: createTransientFailure("We're busy right now", 'Try again in a moment.'),
  write_failed: createTransientFailure(
    "Couldn't save this script",
    "Your phone may be out of storage. Free up some space and try again. It won't use an extra import.",
  ),
  import_limit: {
    title: `You've used your ${FREE_IMPORT_LIMIT} free imports`,
    message: 'Subscribe for unlimited imports. Your sides will wait in Scripts.',
    retryAction: 'subscribe',
    canEnterText: false,
  },
  // The server may have counted this upload, and entered text would be a second import.
  timeout: { ...TIMEOUT_FAILURE, canEnterText: false },
  parse_timeout: TIMEOUT_FAILURE,
  parse_failed: TIMEOUT_FAILURE,
  password_required: PASSWORD_FAILURE,
  password_incorrect: PASSWORD_FAILURE,
  scanned: createContentFailure(
    UNREADABLE_TITLE,
    'It looks like a scan or a photo. We can read the words from the picture, which takes a few seconds a page.',
    'useOcr',
  ),
  too_few_characters: createContentFailure(
    'Only one character speaks',
    "If it's a monologue, you can still rehearse it and tape it.",
    'allowSingleCharacter',
  ),
  no_dialogue: createContentFailure(
    UNREADABLE_TITLE,
    "We found no character names in it. Check that it's the right file, or import it as one long speech.",
    'allowSingleCharacter',
  ),
  invalid_pdf: createContentFailure(UNREADABLE_TITLE, "It's damaged, or isn't a PDF. Try downloading it again."),
  file_missing: createContentFailure(
    'This file is no longer on your phone',
    'Import it again from your email or files.',
  ),
  too_large: createContentFailure(
    'This file is too long',
    `Import just your sides: up to ${MAX_PDF_MEGABYTE_COUNT} MB and ${MAX_PAGE_COUNT} pages.`,
  ),
};

const OCR_FAILURES: FailureTable = {
  scanned: createContentFailure(UNREADABLE_TITLE, "We couldn't make out the words in this scan."),
  too_large: createContentFailure(
    'This scan is too long',
    `Import just your sides: we can read up to ${MAX_OCR_PAGE_COUNT} scanned pages.`,
  ),
};

const TEXT_FAILURES: FailureTable = {
  no_dialogue: createContentFailure(
    "Couldn't find any dialogue",
    "Start each speech with the character's name, like “MARA: You kept the key?”, or import it as one long speech.",
    'allowSingleCharacter',
  ),
  too_large: createContentFailure('This text is too long', 'Keep just your sides.'),
};

const MONOLOGUE_FAILURES: FailureTable = {
  no_dialogue: createContentFailure("Couldn't find a speech", "There's nothing in it for you to say."),
};

/** `options` are those of the upload that failed. The result never offers an option that it already had. */
export function describeImportFailure(code: ImportErrorCode, options: ImportOptions, isText: boolean): ImportFailure {
  const failures = {
    ...GENERAL_FAILURES,
    ...(isText && TEXT_FAILURES),
    ...(options.useOcr && OCR_FAILURES),
    ...(options.allowSingleCharacter && MONOLOGUE_FAILURES),
  };
  return failures[code] ?? SERVER_FAILURE;
}
