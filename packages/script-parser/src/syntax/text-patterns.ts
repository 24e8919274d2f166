/** Closing punctuation, a dash that cuts a speech off or a closing bracket, and any quotation marks after it. */
const SENTENCE_END = /(?:[.!?…:。！？–—)\]]|--|\s-)["'”’»“*_]*$/;
const SLUGLINE =
  /^(?:\w{0,2}\d{1,4}\w{0,2}[.)-]?\s+)?(?:(?:INT|EXT|I\/E|INTERIOR|EXTERIOR)[\s./:+-]|(?:[Ii]nt|[Ee]xt)\.\s)/;
const ACT_OR_SCENE_HEADING =
  /^\.?(?:act|scene|side|akt|szene|acte|scène|acto|escena|scena|cena):?\s+#?(?:\d+[a-z]?|[ivx]+|[a-z]|one|two|three|four|five|six|seven|eight|nine|ten)(?:$|\s?[.,:–—(-]|\s+(?:of \d|scene\b))/i;
const TRANSITION =
  /^(?:[A-Z ]{2,20} TO(?::| BLACK[.:]?)|FADE (?:IN|OUT|UP)[.:]?|BLACK ?OUT\.?|CURTAIN\.?|THE END\.?|END OF [A-Z\d ]{1,20}\.?)$/;
const PRODUCTION_CUE_NAMES = [
  '[SV]?FX|F/X|sound(?: effects?| cue)?|music(?: cue)?|grams|atmos',
  'GFX|graphics?|super|chyron|caption|legal|logo|(?:title|art|end) (?:card|frame)|on[- ]screen(?: text)?|text|alt',
  String.raw`camera|video|visuals?|(?:\w+ )?shot|wide|[EM]?CU|close[- ]?up`,
  'LX|lights?|lighting|setting|at rise',
];
const PRODUCTION_CUE = new RegExp(String.raw`^(?:\d{1,4}\.?\s+)?(?:${PRODUCTION_CUE_NAMES.join('|')})\s?:`, 'i');
const EMAIL_CLOSING =
  /^(?:(?:(?:All the b|B)est(?: wishes)?|(?:\w+ r|R)egards|(?:Many t|T)hanks|Cheers|Sincerely|Warmly|Break a leg),|Sent from my \w+)$/;
const MAX_HEADING_LENGTH = 160;
// Only the end of a row matters, and the slice keeps matching time independent of the row's length.
const SENTENCE_END_LENGTH = 6;

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-SENTENCE_END_LENGTH));
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** Returns whether `text` has a question, an exclamation, or a pronoun of the first or second person. */
export function isConversational(text: string): boolean {
  return /[?!？！]|\b(?:I|me|my|you|your|it['’]s)\b/i.test(text);
}

export function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}/u.test(text);
}

/** Matches "INT. KITCHEN - DAY". */
export function isSlugline(text: string): boolean {
  return SLUGLINE.test(text);
}

/** Matches a slugline, "ACT TWO" and "Scene 3". */
export function isSceneHeading(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH) return false;
  return isSlugline(text) || (ACT_OR_SCENE_HEADING.test(text) && !startsInLowerCase(text));
}

/** Matches "SFX: A door slams." and "SUPER: Two years later". */
export function isProductionCue(text: string): boolean {
  return PRODUCTION_CUE.test(text);
}

/** Matches "Best wishes," and "Sent from my phone". */
export function isEmailClosing(text: string): boolean {
  return EMAIL_CLOSING.test(text);
}

/** Matches a scene heading, and a transition such as "CUT TO:". */
export function isSceneBoundary(text: string): boolean {
  return isSceneHeading(text) || TRANSITION.test(text);
}
