import { readFileSync } from 'node:fs';

import { COLORS_BY_SCHEME } from '@workout-meal-log/mobile/src/theme/colors';
import { camelCase } from 'es-toolkit';
import { expect, test } from 'vitest';

const stylesheet = readFileSync(new URL('assets/theme.css', import.meta.url), 'utf8');
const [lightRules = '', darkRules = ''] = stylesheet.split('prefers-color-scheme: dark');

function parseColors(rules: string) {
  const declarations = [...rules.matchAll(/--([\w-]+): (#\w+)/g)];
  return Object.fromEntries(
    declarations.map(([, name = '', color = '']) => [camelCase(name), color.toUpperCase()]),
  );
}

test.for([
  ['light', lightRules],
  ['dark', darkRules],
] as const)('has the app’s %s colours', ([scheme, rules]) => {
  const pageColors = parseColors(rules);

  expect(pageColors).toHaveProperty('background');
  expect(COLORS_BY_SCHEME[scheme]).toMatchObject(pageColors);
});
