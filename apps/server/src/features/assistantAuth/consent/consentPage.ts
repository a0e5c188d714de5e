import { html } from 'hono/html';

import { KNOWN_ASSISTANT_HOSTS } from '../addresses';
import type { ConsentRequest } from './consentRequest';
import { type Html, renderIcon, renderPage } from './pageLayout';

const PERMISSIONS = [
  {
    scope: 'log:read',
    icon: 'eye',
    title: 'Read your log',
    detail: 'Profile, plan, workouts, heart rate, food, weight and sleep',
  },
  {
    scope: 'log:write',
    icon: 'pencil',
    title: 'Add, edit and delete entries',
    detail: 'You can undo any change in the app',
  },
] as const;

function renderPermissions(scopes: string[]): Html {
  const items = PERMISSIONS.filter(({ scope }) => scopes.includes(scope)).map(
    ({ icon, title, detail }) =>
      html`<li>
        <span class="badge">${renderIcon(icon)}</span>
        <p><strong>${title}</strong> <small>${detail}</small></p>
      </li>`,
  );
  return html`<ul class="permissions" aria-label="What it can do">
    ${items}
  </ul>`;
}

/** Anyone can register a client under a known assistant's name, but not under its host. */
function renderHostWarning(redirectHost: string): Html | null {
  if (KNOWN_ASSISTANT_HOSTS.includes(redirectHost)) return null;
  return html`<p class="banner" role="note">
    ${renderIcon('alert')}
    <span>
      <strong>We don’t know this address.</strong> Continue only if you started this yourself, in an
      assistant you trust.
    </span>
  </p>`;
}

function renderCodeField(rejectedCode: string | undefined): Html {
  const isRejected = rejectedCode !== undefined;
  const description = isRejected
    ? html`<p id="code-description" class="error" role="alert">
        ${renderIcon('alert')} That code is wrong, used or expired. Check it, or get a new one in
        the app.
      </p>`
    : html`<small id="code-description"
        >Get it in the app, under Profile, then Connections.</small
      >`;

  return html`<div class="field">
    <label for="code">Connect code</label>
    <input
      id="code"
      name="code"
      value="${rejectedCode}"
      placeholder="•••• ••••"
      maxlength="12"
      autocomplete="one-time-code"
      autocapitalize="characters"
      autocorrect="off"
      spellcheck="false"
      enterkeyhint="go"
      aria-describedby="code-description"
      aria-invalid="${String(isRejected)}"
      required
    />
    ${description}
  </div>`;
}

export function renderConsentPage(request: ConsentRequest, rejectedCode?: string): Html {
  const { clientName, redirectHost, scopes, cancelUrl } = request;
  return renderPage(
    'Link an assistant',
    html`<div class="intro">
        <h1>Link <bdi>${clientName}</bdi> to your log?</h1>
        <p class="host">
          ${renderIcon('globe')} <span>Access goes to <b>${redirectHost}</b></span>
        </p>
      </div>
      ${renderHostWarning(redirectHost)} ${renderPermissions(scopes)}
      <form method="post">
        ${renderCodeField(rejectedCode)}
        <button class="button primary">Link assistant</button>
        <a class="button" href="${cancelUrl}">Cancel</a>
      </form>
      <small class="footnote">You can revoke access at any time in Connections.</small>`,
  );
}
