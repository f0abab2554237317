import axios from 'axios';
import {z} from 'zod/v3';
import {listKeys, removeKeys, type KeyValueStorage} from '../device/storage';

/** The prefix of the key under which the Firebase SDK persists `User.toJSON()`. */
const CREDENTIAL_KEY_PREFIX = 'firebase:authUser:';
const TOKEN_REQUEST_TIMEOUT_MS = 15_000;

const persistedUserSchema = z.object({
  stsTokenManager: z.object({refreshToken: z.string()}),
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

/** Firebase answers 400 to a revoked token or a deleted user. Any other failure rejects. */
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
      validateStatus: status => status === 200 || status === 400,
    },
  );
  return response.status === 200;
}
