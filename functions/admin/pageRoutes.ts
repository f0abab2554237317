import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {Router} from 'express';
import {
  PAGE_SETTINGS_ELEMENT_ID,
  type PageSettings,
} from '../../src/domain/admin/pageSettings';
import type {ServerDependencies} from '../dependencies';
import type {WebPages, WebSettings} from './webSettings';

/** `bundleName` is the name of the page's entry point. */
const PAGES = [
  {route: '/', bundleName: 'admin', title: 'Admin'},
  {
    route: '/delete-account',
    bundleName: 'deleteAccount',
    title: 'Delete your account',
  },
];

const FIREBASE_AUTH_ORIGINS = [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
];

interface Bundle {
  script: string;
  style: string;
}

async function readBundle(directory: string, name: string): Promise<Bundle> {
  return {
    script: await readFile(path.join(directory, `${name}.js`), 'utf8'),
    style: await readFile(path.join(directory, `${name}.css`), 'utf8'),
  };
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64');
}

function createSecurityPolicy(
  {script, style}: Bundle,
  {functionsUrl, additionalOrigins = []}: WebSettings,
): string {
  const functionsOrigin = new URL(functionsUrl).origin;
  const directives = [
    ['default-src', "'none'"],
    ['script-src', `'sha256-${hashText(script)}'`],
    ['style-src', `'sha256-${hashText(style)}'`],
    ['font-src', 'data:'],
    ['img-src', 'https:', 'data:', ...additionalOrigins],
    ['media-src', 'https:', ...additionalOrigins],
    [
      'connect-src',
      functionsOrigin,
      ...FIREBASE_AUTH_ORIGINS,
      ...additionalOrigins,
    ],
    ['base-uri', "'none'"],
    ['form-action', "'none'"],
    ['frame-ancestors', "'none'"],
  ];
  return directives.map(directive => directive.join(' ')).join('; ');
}

/** Everything is inlined, because a function cannot see the URL prefix that it is served under. */
function renderPage(
  title: string,
  {script, style}: Bundle,
  settings: PageSettings,
): string {
  const settingsJson = JSON.stringify(settings).replaceAll('<', '\\u003c');
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Medical Yoga</title>
<link rel="icon" href="data:,">
<style>${style}</style>
</head>
<body>
<noscript>This page needs JavaScript.</noscript>
<script id="${PAGE_SETTINGS_ELEMENT_ID}" type="application/json">${settingsJson}</script>
<script>${script}</script>
</body>
</html>`;
}

/** The pages need no token: they hold a sign-in form and no data. */
export function createPageRoutes(
  {mediaStore}: ServerDependencies,
  webPages: WebPages,
): Router {
  const router = Router();
  for (const {route, bundleName, title} of PAGES) {
    router.get(route, async (_request, response) => {
      const settings = webPages.readSettings();
      const bundle = await readBundle(webPages.directory, bundleName);
      const html = renderPage(title, bundle, {
        apiKey: settings.apiKey,
        functionsUrl: settings.functionsUrl,
        hasMediaStore: Boolean(mediaStore),
      });
      response.set({
        'Cache-Control': 'no-cache',
        'Content-Security-Policy': createSecurityPolicy(bundle, settings),
        ETag: `"${hashText(html)}"`,
        'Referrer-Policy': 'strict-origin',
        'X-Content-Type-Options': 'nosniff',
      });
      response.send(html);
    });
  }
  return router;
}
