/** A copy of an emulator ID token, which is unsigned, with some claims replaced. */
export function replaceClaims(user: {idToken: string}, claims: object) {
  const [header, payload = ''] = user.idToken.split('.');
  const original = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const replaced = Buffer.from(JSON.stringify({...original, ...claims}));
  return {idToken: `${header}.${replaced.toString('base64url')}.`};
}

export function expireToken(user: {idToken: string}) {
  return replaceClaims(user, {exp: Math.floor(Date.now() / 1000) - 60});
}

/** A token from a sign-in before the account's tokens became valid, as after a revocation. */
export function revokeToken(user: {idToken: string}) {
  return replaceClaims(user, {auth_time: 1});
}
