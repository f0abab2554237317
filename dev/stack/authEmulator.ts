import {z} from 'zod/v3';
import {sendJson} from './sendJson';
import type {StackSettings} from './settings';

const oobCodesSchema = z.object({
  oobCodes: z.array(
    z.object({email: z.string(), oobCode: z.string(), requestType: z.string()}),
  ),
});

export interface ResetEmail {
  email: string;
  code: string;
  /** The dev page that stands in for Firebase's hosted reset form. */
  link: string;
}

function getControlUrl({authEmulatorUrl, projectId}: StackSettings): string {
  return `${authEmulatorUrl}/emulator/v1/projects/${projectId}`;
}

/** Calls a method of the Firebase Authentication REST API. The emulator accepts any API key. */
export function callAccountsApi(
  {authEmulatorUrl}: StackSettings,
  method: 'resetPassword' | 'sendOobCode' | 'signInWithPassword',
  body: object,
): Promise<Response> {
  const url = `${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`;
  return sendJson('POST', url, body);
}

/** Matches production, where a wrong password and an unknown email give the same error. */
export async function enableEmailPrivacy(
  settings: StackSettings,
): Promise<void> {
  await sendJson('PATCH', `${getControlUrl(settings)}/config`, {
    emailPrivacyConfig: {enableImprovedEmailPrivacy: true},
  });
}

/** The password reset emails whose code is still unused, newest first. */
export async function listResetEmails(
  settings: StackSettings,
): Promise<ResetEmail[]> {
  const response = await fetch(`${getControlUrl(settings)}/oobCodes`);
  const {oobCodes} = oobCodesSchema.parse(await response.json());
  return oobCodes
    .filter(({requestType}) => requestType === 'PASSWORD_RESET')
    .map(({email, oobCode}) => ({
      email,
      code: oobCode,
      link: `${settings.devServerUrl}/inbox/${encodeURIComponent(oobCode)}`,
    }))
    .reverse();
}
