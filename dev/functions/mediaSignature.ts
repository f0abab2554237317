import {createHmac} from 'node:crypto';
import type {StackSettings} from '../stack/settings';

export function signMediaFile(
  signingKey: string,
  fileName: string,
  expiresAtMs: number,
): string {
  return createHmac('sha256', signingKey)
    .update(`${expiresAtMs}/${fileName}`)
    .digest('hex');
}

export function createSignedMediaUrl(
  {devServerUrl, mediaSigningKey}: StackSettings,
  fileName: string,
  expiresAtMs: number,
): string {
  const query = new URLSearchParams({
    expires: String(expiresAtMs),
    signature: signMediaFile(mediaSigningKey, fileName, expiresAtMs),
  });
  return `${devServerUrl}/media/${encodeURIComponent(fileName)}?${query}`;
}
