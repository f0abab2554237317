/** Whether `error.code` is one of `codes`. Firebase, gRPC and Node errors all carry one. */
export function hasErrorCode(
  error: unknown,
  ...codes: (string | number)[]
): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some(code => code === error.code)
  );
}
