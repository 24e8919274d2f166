import AxeBuilder from '@axe-core/playwright';
import { expect, test } from 'vitest';
import { visitScreens } from '../automation/visit-screens';
import { openTestPreview } from './test-preview';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page, screenName) {
  const { violations } = await new AxeBuilder({ page }).include(['iframe', 'body']).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
}

test.each(['light', 'dark'])('axe finds no WCAG violation on any screen in %s mode', async (colorScheme) => {
  const preview = await openTestPreview();
  await preview.page.emulateMedia({ colorScheme });

  const violations = [];
  for await (const screenName of visitScreens(preview)) {
    violations.push(...(await listViolations(preview.page, screenName)));
  }

  expect(violations).toEqual([]);
});
