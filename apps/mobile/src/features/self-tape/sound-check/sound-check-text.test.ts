import { createTestScript } from '../../../../test/test-scripts';
import { selectSoundCheckText } from './sound-check-text';

test("a language other than English uses the first 8 words of each part's longest line", () => {
  const script = createTestScript({
    lines: [
      ['MARA', 'Oui.'],
      ['DEV', 'Tu es revenue.'],
      ['MARA', 'Je suis revenue parce que tu as gardé la clé.'],
    ],
  });

  expect(selectSoundCheckText(script, 'fr-FR')).toEqual({
    readerText: 'Tu es revenue.',
    actorText: 'Je suis revenue parce que tu as gardé',
  });
});
