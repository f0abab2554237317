import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {z} from 'zod/v3';
import {setInstructorRole} from '../functions/admin/instructorRole';
import {isUserNotFound} from '../functions/http/authentication';
import {signInSchema} from '../src/domain/credentials';

const USAGE =
  'Usage: npm run role -- grant|revoke <email> [--project <project id>]';

const positionalsSchema = z.tuple([
  z.enum(['grant', 'revoke']),
  signInSchema.shape.email,
]);

function parseCommandLine() {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {project: {type: 'string'}},
  });
  const parsed = positionalsSchema.safeParse(positionals);
  if (!parsed.success) {
    throw new Error(USAGE);
  }
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error(`Pass --project or set GCLOUD_PROJECT.\n${USAGE}`);
  }
  const [action, email] = parsed.data;
  return {isGrant: action === 'grant', email, projectId};
}

async function setRole(): Promise<void> {
  const {isGrant, email, projectId} = parseCommandLine();
  const auth = getAuth(initializeApp({projectId}));
  try {
    await setInstructorRole(auth, email, isGrant);
  } catch (error) {
    throw isUserNotFound(error)
      ? new Error(`No account in ${projectId} has the email ${email}`)
      : error;
  }
  console.log(
    isGrant
      ? `Granted the instructor role to ${email} in ${projectId}`
      : `Revoked the instructor role of ${email} in ${projectId}`,
  );
}

setRole().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
