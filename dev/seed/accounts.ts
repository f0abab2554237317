import {randomUUID} from 'node:crypto';
import moment from 'moment';
import {insertCompletions} from '../../functions/data/completions';
import {saveProfile} from '../../functions/data/profiles';
import type {ServerDependencies} from '../../functions/dependencies';
import type {Answers} from '../../src/domain/answers';
import type {Completion} from '../../src/domain/completion';
import {
  addDays,
  getLocalDate,
  type LocalDate,
} from '../../src/domain/localDate';
import type {ProfileInput} from '../../src/domain/profile';
import type {Session} from '../../src/domain/session';
import {TECHNIQUE_SESSION_IDS} from '../../src/domain/techniqueIds';

export const TEST_PASSWORD = 'gentle-practice';

export const TEST_LOGINS = {
  newPractitioner: {name: 'New Practitioner', email: 'new@medical-yoga.test'},
  returningPractitioner: {
    name: 'Practitioner With History',
    email: 'history@medical-yoga.test',
  },
  instructor: {name: 'Instructor', email: 'instructor@medical-yoga.test'},
};

export const SAMPLE_ANSWERS: Answers = {
  reasons: ['pain', 'stress'],
  painAreas: ['back'],
  minutesAvailable: 15,
  level: 'beginner',
};

/** A current streak of 3 that ends yesterday, and a longest streak of 6. */
const PRACTISED_DAY_OFFSETS = [
  -1, -2, -3, -5, -6, -9, -12, -13, -14, -15, -16, -17, -21, -24, -25, -30, -34,
];
const PRACTISED_SLUGS = ['meditation-5', 'meditation-10', 'technique-box'];

export interface AccountOptions {
  name: string;
  email: string;
  role?: 'instructor';
  /** Omitted for an account that has not completed onboarding. */
  profile?: Omit<ProfileInput, 'name'>;
  completions?: readonly Completion[];
}

/** A completion at noon on `localDate`; by default, of one minute of box breathing. */
export function createSampleCompletion(
  localDate: LocalDate,
  session = {id: TECHNIQUE_SESSION_IDS.box, durationSec: 60},
): Completion {
  const start = moment(localDate).hour(12);
  return {
    clientId: randomUUID(),
    sessionId: session.id,
    startedAt: start.toISOString(),
    completedAt: start
      .clone()
      .add(session.durationSec, 'seconds')
      .toISOString(),
    localDate,
    secondsPlayed: session.durationSec,
  };
}

export function createSampleProfile(): Omit<ProfileInput, 'name'> {
  return {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    notificationsOn: true,
    answers: SAMPLE_ANSWERS,
  };
}

/** Creates an identity with `TEST_PASSWORD` and its records, and returns its uid. */
export async function createAccount(
  {auth, firestore}: ServerDependencies,
  {name, email, role, profile, completions = []}: AccountOptions,
): Promise<string> {
  const {uid} = await auth.createUser({
    displayName: name,
    email,
    password: TEST_PASSWORD,
  });
  if (role) {
    await auth.setCustomUserClaims(uid, {role});
  }
  if (profile) {
    await saveProfile(firestore, {uid, email}, {...profile, name});
  }
  if (completions.length > 0) {
    await insertCompletions(firestore, uid, completions);
  }
  return uid;
}

export async function seedTestLogins(
  dependencies: ServerDependencies,
  sessionsBySlug: Record<string, Session>,
): Promise<void> {
  const today = getLocalDate(Date.now());
  const sessions = PRACTISED_SLUGS.map(slug => sessionsBySlug[slug]);
  const completions = PRACTISED_DAY_OFFSETS.map((dayOffset, index) =>
    createSampleCompletion(
      addDays(today, dayOffset),
      sessions[index % sessions.length],
    ),
  );
  const profile = createSampleProfile();
  const accounts: AccountOptions[] = [
    TEST_LOGINS.newPractitioner,
    {...TEST_LOGINS.returningPractitioner, profile, completions},
    {...TEST_LOGINS.instructor, profile, role: 'instructor'},
  ];
  await Promise.all(
    accounts.map(account => createAccount(dependencies, account)),
  );
}
