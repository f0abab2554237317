import {randomUUID} from 'node:crypto';
import type {DocumentData} from 'firebase-admin/firestore';
import {
  type AccountOptions,
  createAccount,
  createSampleCompletion,
  createSampleProfile,
  TEST_PASSWORD,
} from '../../dev/seed/accounts';
import {callAccountsApi, listResetEmails} from '../../dev/stack/authEmulator';
import {getCompletionsRef, getUserRef} from '../../functions/data/references';
import type {Answers} from '../../src/domain/answers';
import type {Completion} from '../../src/domain/completion';
import type {LocalDate} from '../../src/domain/localDate';
import {auth, firestore, stack} from './stack';

export interface TestUser {
  uid: string;
  name: string;
  email: string;
  password: string;
  idToken: string;
}

export interface PractitionerOptions {
  name?: string;
  /** Overrides of `SAMPLE_ANSWERS`. */
  answers?: Partial<Answers>;
  /** Each day gets one completion of a session that is not in the catalogue. */
  practisedDays?: readonly LocalDate[];
  completions?: readonly Completion[];
  /** If false, the user has an identity and no profile. Defaults to true. */
  onboarded?: boolean;
  /** Defaults to true. */
  notificationsOn?: boolean;
}

export async function fetchIdToken(email: string, password: string) {
  const response = await callAccountsApi(stack, 'signInWithPassword', {
    email,
    password,
    returnSecureToken: true,
  });
  const {idToken} = (await response.json()) as {idToken: string};
  return idToken;
}

async function createTestUser(
  options: Omit<AccountOptions, 'email'>,
): Promise<TestUser> {
  const email = `user-${randomUUID().slice(0, 13)}@medical-yoga.test`;
  const uid = await createAccount({auth, firestore}, {...options, email});
  const idToken = await fetchIdToken(email, TEST_PASSWORD);
  return {uid, name: options.name, email, password: TEST_PASSWORD, idToken};
}

export function createPractitioner({
  name = 'Practitioner',
  answers,
  practisedDays = [],
  completions = [],
  onboarded = true,
  notificationsOn = true,
}: PractitionerOptions = {}): Promise<TestUser> {
  const sampleProfile = createSampleProfile();
  const profile = {
    ...sampleProfile,
    notificationsOn,
    answers: {...sampleProfile.answers, ...answers},
  };
  const unlistedSession = {id: randomUUID(), durationSec: 300};
  return createTestUser({
    name,
    profile: onboarded ? profile : undefined,
    completions: [
      ...practisedDays.map(day => createSampleCompletion(day, unlistedSession)),
      ...completions,
    ],
  });
}

export function createInstructor(): Promise<TestUser> {
  return createTestUser({
    name: 'Instructor',
    role: 'instructor',
    profile: createSampleProfile(),
  });
}

/** The user's stored completions, oldest first. */
export async function readCompletions(uid: string): Promise<Completion[]> {
  const snapshot = await getCompletionsRef(firestore, uid)
    .orderBy('completedAt')
    .get();
  return snapshot.docs.map(document => document.data() as Completion);
}

/** The user document and the documents of its subcollections, orphaned or not, by path. */
export async function readUserDocuments(
  uid: string,
): Promise<Record<string, DocumentData | undefined>> {
  const userRef = getUserRef(firestore, uid);
  const collections = await userRef.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const documents = [
    await userRef.get(),
    ...snapshots.flatMap(({docs}) => docs),
  ];
  return Object.fromEntries(
    documents
      .filter(document => document.exists)
      .map(document => [document.ref.path, document.data()]),
  );
}

/** Links to the reset form, one for each unused reset email to `email`, newest first. */
export async function readResetLinks(email: string): Promise<string[]> {
  const resetEmails = await listResetEmails(stack);
  return resetEmails
    .filter(resetEmail => resetEmail.email === email)
    .map(resetEmail => resetEmail.link);
}
