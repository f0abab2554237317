import escapeHtml from 'escape-html';
import {
  colors,
  fontSizes,
  gradients,
  radii,
  sizes,
  spacing,
} from '../../../src/theme/tokens';
import type {ResetEmail} from '../authEmulator';

const STYLES = `
  @font-face { font-family: Figtree; src: url(/figtree.ttf); }
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100vh;
    background: linear-gradient(${gradients.day.join()});
    color: ${colors.text};
    font: ${fontSizes.body}px/1.45 Figtree, system-ui, sans-serif;
    overflow-wrap: anywhere;
  }
  main, .card { display: grid; gap: ${spacing.md}px; }
  main { max-width: ${sizes.contentMaxWidth}px; margin: auto; padding: ${spacing.xl}px ${spacing.gutter}px; }
  h1 { font-size: ${fontSizes.title}px; font-weight: 400; }
  h2 { font-size: ${fontSizes.heading}px; font-weight: 400; }
  p { color: ${colors.textSecondary}; }
  a, [role='alert'] { color: ${colors.accent}; }
  .card { padding: ${spacing.gutter}px; border-radius: ${radii.card}px; background: ${colors.card}; }
  .button, input {
    min-height: ${sizes.button}px;
    min-width: 0;
    padding: 0 ${spacing.gutter}px;
    border: 0;
    border-radius: ${radii.pill}px;
    font: inherit;
  }
  input { border: 1px solid ${colors.outline}; background: ${colors.control}; color: inherit; }
  .button {
    display: grid;
    place-items: center;
    background: ${colors.selected};
    color: ${colors.ink};
    text-decoration: none;
    cursor: pointer;
  }
`;

function renderPage(title: string, content: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title} · Medical Yoga</title>
      <style>${STYLES}</style>
      <main><h1>${title}</h1>${content}</main>
    </html>`;
}

function renderEmail({email, link}: ResetEmail): string {
  return `<article class="card">
    <h2>Reset your password</h2>
    <p>To ${escapeHtml(email)}</p>
    <a class="button" href="${escapeHtml(link)}">Choose a new password</a>
  </article>`;
}

export function renderInbox(resetEmails: ResetEmail[]): string {
  const emptyState =
    '<p class="card">No emails yet. Choose “Forgot password” in the app, then refresh.</p>';
  return renderPage(
    'Inbox',
    `<p>In development, password reset emails arrive here. <a href="/inbox">Refresh</a></p>
    ${resetEmails.map(renderEmail).join('') || emptyState}`,
  );
}

export function renderResetForm(
  {email}: ResetEmail,
  errorMessage = '',
): string {
  return renderPage(
    'Reset your password',
    `<p>For ${escapeHtml(email)}</p>
    <form class="card" method="post">
      <label for="password">New password</label>
      <input id="password" name="password" type="password" autocomplete="new-password" required autofocus>
      ${errorMessage && `<p role="alert">${escapeHtml(errorMessage)}</p>`}
      <button class="button">Save password</button>
    </form>`,
  );
}

export function renderResetSuccess(webUrl: string): string {
  return renderPage(
    'Password changed',
    `<p>You can now sign in with your new password.</p>
    <a class="button" href="${escapeHtml(webUrl)}">Open the app</a>`,
  );
}

export function renderExpiredLink(): string {
  return renderPage(
    'This link no longer works',
    `<p>It has been used or has expired. Ask for a new one in the app.</p>
    <a class="button" href="/inbox">Back to the inbox</a>`,
  );
}
