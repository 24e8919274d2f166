// Each exported function takes a name in upper case.

const CAMERA_DIRECTION =
  /^(?:(?:CLOSE|ANGLE|WIDE|OPEN|TIGHT) ON|CLOSE[- ]?UP|BACK TO|CUT TO|INSERT|INTERCUT|MONTAGE|FLASHBACK|SERIES OF|ENTER|EXIT|EXEUNT|END OF)\b/;

/** A heading inside a scene, such as "UNDER THE TABLE" or "MARA'S POV". */
const SHOT_HEADING = /^(?:ON|IN|AT|UNDER|INSIDE|OUTSIDE|THROUGH|BEHIND|ACROSS) (?:THE|HIS|HER|A) | (?:SHOTS?|POV)$/;

function createTermSet(separator: string, termLists: readonly string[]): Set<string> {
  return new Set(termLists.flatMap((termList) => termList.split(separator)));
}

const RESERVED_NAMES = createTermSet(', ', [
  'BEAT, PAUSE, LONG PAUSE, SILENCE, LATER, MOMENTS LATER, CONTINUOUS, OMITTED, END, START, STOP, COLD OPEN, TEASER',
  'ANGLE, NEW ANGLE, ANOTHER ANGLE, REVERSE ANGLE, OPENING TITLES, MAIN TITLES, END CREDITS',
  'I, YES, NO, YEAH, OK, OKAY, OH, AH, WELL, SURE, FINE, RIGHT, SORRY, PLEASE, THANKS, HI, HELLO, HEY, WAIT, LOOK, GOOD',
  'CHARACTER, NOTE, NOTES, NB, PS, P.S, P.S., FROM, TO, CC, BCC, RE, FWD, SENT',
]);

const FIELD_WORDS = createTermSet(' ', [
  'NAME ADDRESS PHONE TEL CELL EMAIL E-MAIL WEBSITE AGE HEIGHT GENDER ETHNICITY SIGNATURE EXPERIENCE CONFLICTS CONTACT',
  'DATE DATES TIME TIMES DUE DEADLINE WHEN WHERE WHAT WHO WHY HOW LOCATION VENUE PLACE SCHEDULE PARKING SUBJECT OFFICE',
  'TITLE PROJECT CLIENT AGENCY PRODUCT SPOT JOB LENGTH VERSION DRAFT STATUS EPISODE GENRE AUTHOR RATE PAY USAGE UNION',
  'ROLE ROLES CAST CHARACTERS SYNOPSIS LOGLINE DESCRIPTION BREAKDOWN SLATE FRAMING WARDROBE PROPS TONE DIRECTION',
  'AUDITION AUDITIONS CALLBACK CALLBACKS REHEARSAL REHEARSALS PERFORMANCES CASTING SIDES NOTICE IMPORTANT REMINDER',
  'INSTRUCTIONS REQUIREMENTS INFORMATION DETAILS QUESTIONS CONFIDENTIAL ATTACHMENTS WARNING DEAR NOTE',
  'MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY SUNDAY',
]);

const FUNCTION_WORDS = createTermSet(' ', [
  'THE AN MY YOUR HIS HER OUR THEIR THY THIS THAT AND BUT OR NOR SO YET IF AS FOR THOUGH BECAUSE TILL UNTIL WHILE',
  'WHEN WHERE WHAT WHICH WHO WHY HOW THEN NOW MAYBE IN ON AT OF BY WITH LIKE IS AM DO DID CAN SHALL',
]);

/** Returns whether `name` often opens a row of prose before a capital letter, as in "And I" and "The Duke". */
export function isFunctionWord(name: string): boolean {
  return FUNCTION_WORDS.has(name);
}

/** Returns whether `name` is a direction, an interjection or a mail header, and so never a character. */
export function isReservedName(name: string): boolean {
  return RESERVED_NAMES.has(name) || CAMERA_DIRECTION.test(name) || SHOT_HEADING.test(name);
}

/** Returns whether `name` is typical of a form or a cover page. It can still be a character, as CLIENT can. */
export function isFieldName(name: string): boolean {
  return name.split(' ').some((word) => FIELD_WORDS.has(word));
}
