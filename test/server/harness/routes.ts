import {randomUUID} from 'node:crypto';
import {SAMPLE_ANSWERS} from '../../../dev/seed/accounts';
import {buildCompletion} from '../../support';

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

export const ALL_ROUTES = [...READ_ROUTES, ...WRITE_ROUTES];

function describeRoute(method: string, path: string, data?: object) {
  const url = path.replace(':id', randomUUID());
  return {name: `${method} ${path}`, request: {method, url, data}};
}
