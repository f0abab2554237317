import axios from 'axios';
import {z} from 'zod/v3';
import {listKeys, removeKeys, type KeyValueStorage} from '../device/storage';

/** The prefix of the key under which the Firebase SDK persists `User.toJSON()`. */
const CREDENTIAL_KEY_PREFIX = 'firebase:authUser:';
const TOKEN_REQUEST_TIMEOUT_MS = 15_000;

const persistedUserSchema = z.object({
  stsTokenManager: z.object({refreshToken: z.string()}),
});

const tokenRejectionSchema = z.object({
  error: z.object({
    message: z
      .string()
      .regex(
        /^(INVALID_REFRESH_TOKEN|TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND)/,
      ),
  }),
});

export interface StoredCredential {
  key: string;
  json: string;
  refreshToken: string;
}

/** Resolves to null if there is no credential, or if it is unreadable. */
export async function readStoredCredential(
  storage: KeyValueStorage,
): Promise<StoredCredential | null> {
  try {
    const [key] = await listKeys(storage, CREDENTIAL_KEY_PREFIX);
    const json = key && (await storage.getItem(key));
    if (!key || !json) {
      return null;
    }
    return {
      key,
      json,
      refreshToken: persistedUserSchema.parse(JSON.parse(json)).stsTokenManager
        .refreshToken,
    };
  } catch {
    return null;
  }
}

export function removeStoredCredential(
  storage: KeyValueStorage,
): Promise<void> {
  return removeKeys(storage, CREDENTIAL_KEY_PREFIX);
}

/** Rejects on a failure that says nothing about the token, such as an outage or an invalid API key. */
export async function isRefreshTokenValid(
  tokenUrl: string,
  refreshToken: string,
): Promise<boolean> {
  const response = await axios.post(
    tokenUrl,
    {grant_type: 'refresh_token', refresh_token: refreshToken},
    {
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      timeout: TOKEN_REQUEST_TIMEOUT_MS,
      validateStatus: null,
    },
  );
  if (
    response.status !== 200 &&
    !tokenRejectionSchema.safeParse(response.data).success
  ) {
    throw new Error(`The token endpoint returned status ${response.status}`);
  }
  return response.status === 200;
}
