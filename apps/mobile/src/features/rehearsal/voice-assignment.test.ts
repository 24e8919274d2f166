import { createTestScript } from '../../../test/test-scripts';
import { assignVoices } from './voice-assignment';

const VOICES = [
  { id: 'french', locale: 'fr-FR', quality: 'premium' },
  { id: 'british', locale: 'en-GB', quality: 'enhanced' },
  { id: 'american', locale: 'en-US', quality: 'enhanced' },
  { id: 'basic', locale: 'en-US', quality: 'basic' },
];
const SCRIPT = createTestScript({
  lines: [
    ['WAITER', 'Ready to order?'],
    ['DEV', 'Not yet.'],
    ['MARA', 'I am.'],
    ['DEV', 'She is.'],
  ],
});

/** Returns voice ids by character name. */
function assignTestVoices({ voices = VOICES, chosenVoiceIds = {}, preferredVoiceId = null } = {}) {
  const characters = SCRIPT.characters.map((character) => ({
    ...character,
    voiceId: chosenVoiceIds[character.name] ?? null,
  }));
  const assignment = assignVoices({ ...SCRIPT, characters }, { voices, recognitionLocale: 'en-US' }, preferredVoiceId);
  return (
    assignment && Object.fromEntries(characters.map(({ id, name }) => [name, assignment.voiceIdByCharacterId.get(id)]))
  );
}

test("gives the largest part the best voice of the actor's locale, and the next part another", () => {
  expect(assignTestVoices()).toEqual({ DEV: 'american', WAITER: 'british' });
});

test('gives the largest part the preferred voice', () => {
  expect(assignTestVoices({ preferredVoiceId: 'basic' })).toEqual({ DEV: 'basic', WAITER: 'american' });
});

test('does not give a chosen voice to a second character', () => {
  expect(assignTestVoices({ chosenVoiceIds: { WAITER: 'american' } })).toEqual({ DEV: 'british', WAITER: 'american' });
});

test('keeps a chosen voice of another language', () => {
  expect(assignTestVoices({ chosenVoiceIds: { WAITER: 'french' } }).WAITER).toBe('french');
});

test('replaces a chosen voice that is no longer installed', () => {
  expect(assignTestVoices({ chosenVoiceIds: { DEV: 'deleted' }, preferredVoiceId: 'deleted' }).DEV).toBe('american');
});

test('shares a voice when there are more characters than voices', () => {
  expect(assignTestVoices({ voices: VOICES.slice(3) })).toEqual({ DEV: 'basic', WAITER: 'basic' });
});

test("returns null when no voice speaks the actor's language", () => {
  expect(assignTestVoices({ voices: VOICES.slice(0, 1) })).toBeNull();
});
