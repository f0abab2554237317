import {isAxiosError} from 'axios';

interface ErrorBody {
  error?: {message: string; field?: string};
}

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'Sign in again, then try once more.',
  403: "This account doesn't have the instructor role.",
  404: "This isn't here any more. It may have been deleted.",
};

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Whether the same request may succeed later: it got no response, a 429 or a 5xx. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return !status || status === 429 || status >= 500;
}

export function describeRequestError(error: unknown): string {
  const response = isAxiosError<ErrorBody>(error) ? error.response : undefined;
  if (!response) {
    return 'Check your connection and try again.';
  }
  const reason = response.data.error;
  if (!reason?.message || isTransientError(error)) {
    return 'Something went wrong on our side. Please try again.';
  }
  return (
    MESSAGES_BY_STATUS[response.status] ??
    reason.message.replace(`${reason.field}: `, '')
  );
}
