import { html } from 'hono/html';

import { type Html, renderIcon, renderPage } from './pageLayout';

const FAILURES = {
  expired: {
    icon: 'clock',
    title: 'This page has expired',
    message: 'Go back to your assistant and connect again from there.',
  },
  tooManyAttempts: {
    icon: 'clock',
    title: 'Too many tries',
    message: 'Wait 15 minutes. Then connect again from your assistant, with a new code.',
  },
  invalidRequest: {
    icon: 'plug',
    title: 'This link doesn’t work',
    message: 'Remove Workout Meal Log from your assistant’s connectors, then add it again.',
  },
  serverError: {
    icon: 'alert',
    title: 'Something went wrong',
    message: 'The problem is on our side. In a few minutes, connect again with a new code.',
  },
} as const;

export function renderFailurePage(failure: keyof typeof FAILURES): Html {
  const { icon, title, message } = FAILURES[failure];
  return renderPage(
    title,
    html`<div class="intro failure">
      <span class="badge large">${renderIcon(icon)}</span>
      <h1>${title}</h1>
      <p>${message}</p>
    </div>`,
  );
}
