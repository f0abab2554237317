import {randomUUID} from 'node:crypto';
import {SAMPLE_ANSWERS} from '../../../dev/seed/accounts';
import {JOURNEY_MODULES} from '../../../src/domain/journey';
import {buildCompletion} from '../../support';
import {ADMIN_URL, buildClassInput, buildSessionInput} from '../admin/support';

export const PROFILE_INPUT = {
  name: 'Practitioner',
  timezone: 'Europe/Lisbon',
  notificationsOn: true,
  answers: SAMPLE_ANSWERS,
};

export const READ_ROUTES = [
  '/profile',
  '/sessions',
  '/sessions/:id/media',
  '/sessions/:id/captions',
  '/completions/summary',
  '/journey',
  '/live-classes',
].map(path => describeRoute('GET', path));

/** Each with a valid body. */
export const WRITE_ROUTES = [
  describeRoute('PUT', '/profile', PROFILE_INPUT),
  describeRoute('PATCH', '/profile', {
    timezone: 'Asia/Tokyo',
    notificationsOn: false,
    answers: SAMPLE_ANSWERS,
  }),
  describeRoute('POST', '/completions', buildCompletion()),
  describeRoute('PUT', '/reminders/:id', {enabled: false}),
  describeRoute('PUT', '/push-token', {token: 'device-token'}),
  describeRoute('POST', '/push-token/remove', {token: 'device-token'}),
];

export const ADMIN_BODILESS_ROUTES = [
  ...[
    '/access',
    '/sessions',
    '/sessions/:id',
    '/sessions/:id/media',
    '/journey-steps',
    '/live-classes',
  ].map(path => describeAdminRoute('GET', path)),
  ...['/sessions/:id', '/journey-steps/:id', '/live-classes/:id'].map(path =>
    describeAdminRoute('DELETE', path),
  ),
];

/** Each with a valid body. */
export const ADMIN_JSON_ROUTES = [
  describeAdminRoute('PUT', '/sessions/:id', buildSessionInput()),
  describeAdminRoute('PATCH', '/sessions/:id', {published: true}),
  describeAdminRoute('PUT', '/journey-steps/:id', {
    moduleId: JOURNEY_MODULES[0].id,
    sessionId: randomUUID(),
    order: 1,
  }),
  describeAdminRoute('PUT', '/live-classes/:id', buildClassInput()),
  describeAdminRoute('PATCH', '/live-classes/:id', {status: 'cancelled'}),
];

export const ADMIN_UPLOAD_ROUTE = describeAdminRoute(
  'PUT',
  '/uploads/:id/pieces/0?name=a.m4a&byteCount=1000000',
);

export const ADMIN_ROUTES = [
  ...ADMIN_BODILESS_ROUTES,
  ...ADMIN_JSON_ROUTES,
  ADMIN_UPLOAD_ROUTE,
];

export const ALL_ROUTES = [...READ_ROUTES, ...WRITE_ROUTES];

function describeRoute(method: string, path: string, data?: object) {
  const url = path.replace(':id', randomUUID());
  return {name: `${method} ${path}`, request: {method, url, data}};
}

/** The request has its own `baseURL`, so any caller can send it. */
function describeAdminRoute(method: string, path: string, data?: object) {
  const {name, request} = describeRoute(method, path, data);
  return {
    name: `admin ${name}`,
    request: {...request, baseURL: `${ADMIN_URL}/api`},
  };
}
