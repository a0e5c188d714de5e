import { html } from 'hono/html';

import { CONSENT_PATH } from '../addresses';

const ASSET_PATH = `${CONSENT_PATH}/assets`;

/** The `html` tag escapes every value that is not itself `Html`. */
export type Html = ReturnType<typeof html>;

/** The ids in assets/icons.svg. */
type IconName = 'plug' | 'eye' | 'pencil' | 'globe' | 'alert' | 'clock';

export function renderIcon(name: IconName): Html {
  return html`<svg aria-hidden="true"><use href="${ASSET_PATH}/icons.svg#${name}" /></svg>`;
}

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · Workout Meal Log</title>
        <link rel="icon" href="${ASSET_PATH}/logo.svg" />
        <link rel="stylesheet" href="${ASSET_PATH}/theme.css" />
        <link rel="stylesheet" href="${ASSET_PATH}/page.css" />
        <script type="module" src="${ASSET_PATH}/submitOnce.js"></script>
      </head>
      <body>
        <header class="brand">
          <img src="${ASSET_PATH}/logo.svg" alt="" width="40" height="40" /> Workout Meal Log
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}
