import { MAX_TEXT_BYTE_COUNT, type ParsedScript } from '@rehearsal-reader/contracts';
import { ImportError } from './import-error';

const SPEECH_PATTERN = /^(\p{Lu}[\p{Lu} ]{0,40}?)(?: \(.*\))?\s*[:\n]\s*([^]+)$/u;

export function parseText(text: string, options: { allowSingleCharacter?: boolean }): ParsedScript {
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_TEXT_BYTE_COUNT) {
    throw new ImportError('too_large', `byteCount ${byteCount} exceeds MAX_TEXT_BYTE_COUNT ${MAX_TEXT_BYTE_COUNT}`);
  }
  const lines = text
    .split(/\n\s*\n|\n(?=\p{Lu}+:)/u)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '')
    .map((paragraph, index) => {
      const [, character = null, body = paragraph] = SPEECH_PATTERN.exec(paragraph) ?? [];
      return { order: index + 1, character, text: body.replace(/\s+/g, ' '), isExcluded: false };
    });
  const characters = [...new Set(lines.flatMap((line) => line.character ?? []))];
  if (characters.length === 0) throw new ImportError('no_dialogue', 'characterCount is 0');
  if (characters.length === 1 && !options.allowSingleCharacter) {
    throw new ImportError('too_few_characters', 'characterCount is 1 and allowSingleCharacter is false');
  }
  return { characters, lines, scenes: [{ title: 'Scene 1', startOrder: 1, endOrder: lines.length }] };
}
