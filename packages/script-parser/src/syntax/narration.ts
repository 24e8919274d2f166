// The wording of a stage direction, for documents whose layout does not distinguish one from a speech.
import { isConversational } from './text-patterns';

const STAGE_ACTION =
  /^(?:(?:Enter|Exit|Exeunt|Re-enter|Lights)\b|(?:A |Long |A long )?(?:[Bb]eat|[Pp]ause|[Ss]ilence)(?:\.(?!\.)|$))/;
/** A plural verb has no ending that shows its tense, so the common ones are listed: "They hug", "Ana and Bo exit". */
const GROUP_ACTION =
  /^(?:They|Both|All|\p{Lu}\p{L}+ and \p{Lu}\p{L}+)(?: all| both)? (?:hug|kiss|embrace|laugh|exit|enter|sit|stare|shake|exchange|share|dance|freeze)\b/u;
/** A subject and a verb in the present tense: "Mara opens", "She slowly turns", "The clerk nods". */
const THIRD_PERSON_CLAUSE =
  /^(?:The (?<role>\p{L}+)|(?<name>\p{Lu}[\p{L}.'’-]*(?: \p{Lu}[\p{L}'’]+| #?\d)?))(?: \([^()]*\))?(?: \p{Ll}+ly| just)? (?<verb>\p{Ll}+s)\b/u;
/** Verbs with which one character talks about another. */
const CONVERSATIONAL_VERB =
  /^(?:is|was|has|does|says|knows|thinks|wants|needs|likes|loves|hates|means|seems|lives|works|always|sometimes)$/;

/** Returns whether `text` reads like a stage direction. */
export function isNarration(text: string, characters: ReadonlySet<string>): boolean {
  if (STAGE_ACTION.test(text)) return true;
  if (isConversational(text)) return false;
  if (GROUP_ACTION.test(text)) return true;
  const { role, name, verb } = THIRD_PERSON_CLAUSE.exec(text)?.groups ?? {};
  const subject = role ?? name;
  if (subject === undefined || verb === undefined || CONVERSATIONAL_VERB.test(verb)) return false;
  return subject === 'He' || subject === 'She' || characters.has(subject.toUpperCase());
}

/** Returns whether `text` names one of `characters` other than to address them, as "Wait, Mara." does. */
export function mentionsCharacter(text: string, characters: ReadonlySet<string>): boolean {
  const names = text.match(/(?<!, |\p{L})\p{Lu}\p{L}*(?=['’]s| \p{Ll})/gu) ?? [];
  return names.some((name) => characters.has(name.toUpperCase()));
}
