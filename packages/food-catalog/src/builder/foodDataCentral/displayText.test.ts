import { expect, test } from 'vitest';

import { cleanProductName, cleanServingLabel, cleanSurveyText } from './displayText';

test.each([
  ['MARINARA SAUCE, MARINARA', 'Marinara Sauce'],
  ['ACME, ICE CREAM, DARK CHOCOLATE, DARK CHOCOLATE', 'Ice Cream, Dark Chocolate'],
  ["BAKER'S BBQ BEANS WITH JALAPEÑOS", "Baker's BBQ Beans with Jalapeños"],
  ['ACME', 'Acme'],
  ['McIntosh apples', 'McIntosh apples'],
])('displays the product "%s" as "%s"', (description, expectedName) => {
  expect(cleanProductName(description, 'Acme')).toBe(expectedName);
});

test.each([
  ['3 ONZ', '3 oz'],
  ['8 OZA', '8 fl oz'],
  ['about 16 chips', '16 chips'],
  ['3 OLIVES, PER CONTAINER ABOUT', '3 olives'],
  ['0.333333 CUP', '0.33 cup'],
  ['Amount per serving', null],
])('displays the serving "%s" as %j', (serving, expectedLabel) => {
  expect(cleanServingLabel(serving)).toBe(expectedLabel);
});

test.each([
  ['Fish, NFS', 'Fish'],
  ['Fish, NS as to type, fried', 'Fish, fried'],
])('displays the survey food "%s" as "%s"', (description, expectedName) => {
  expect(cleanSurveyText(description)).toBe(expectedName);
});
