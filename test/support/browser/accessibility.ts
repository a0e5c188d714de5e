import type { Page } from 'playwright-core';

// A line of an ARIA snapshot whose role is not followed by a quoted name.
const UNNAMED_CONTROL =
  /^\s*- (button|checkbox|link|progressbar|radio|slider|switch|tab|textbox)\b(?! ").*$/gm;

export async function assertAccessibleNames(page: Page): Promise<void> {
  const unnamedControls = (await page.locator('body').ariaSnapshot()).match(UNNAMED_CONTROL);
  if (unnamedControls) throw new Error(`Controls have no label:\n${unnamedControls.join('\n')}`);
}
