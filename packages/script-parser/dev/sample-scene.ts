import type { ScreenplayElement } from './script-layout';

export const SCENE_ELEMENTS = [
  { character: 'MARA', text: 'You kept the key all this time?' },
  { character: 'DEV', text: 'Nobody asked me to give it back.' },
  { character: 'MARA', text: 'I am asking you for it now.' },
  { character: 'DEV', text: 'Then you will have to find it.' },
  { character: 'MARA', text: 'It is under the blue flowerpot.' },
] satisfies ScreenplayElement[];

/** The scene as a screenplay. Speech `index` has its label on row `3 * index` and its text on the next row. */
export const SCENE_ROWS = SCENE_ELEMENTS.flatMap(({ character, text }) => [
  ' '.repeat(20) + character,
  ' '.repeat(10) + text,
  '',
]);

/** The scene as `formatSpeeches` returns it. */
export const SCENE_SPEECHES = SCENE_ELEMENTS.map(({ character, text }) => `${character} > ${text}`);
