import axios, {type AxiosResponse, type Method} from 'axios';
import {CredentialsRejectedError, type AuthService} from '../auth/authService';
import {runWithTimeout} from '../timing';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  /** The user that the request is for. It is never sent with another user's token. */
  uid: string;
  method: Method;
  /** Starts with the function's name, as in `/api/sessions`. */
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  /** Covers the token refresh and the repeat after a 401 as well. */
  timeoutMs?: number;
  /** Makes a 401 for a refreshed token an ordinary failure instead of a rejection. */
  isRepeated401Transient?: boolean;
}

export interface ApiClient {
  request(request: ApiRequest): Promise<AxiosResponse<unknown>>;
  /** Returns the unsubscribe function. */
  onCredentialsRejected(listener: (uid: string) => void): () => void;
}

/** The server answered with an error status. */
export class HttpStatusError extends Error {
  readonly status: number;

  constructor({method, path}: ApiRequest, status: number) {
    super(`${method} ${path} returned status ${status}`);
    this.status = status;
  }
}

export function createApiClient(
  functionsUrl: string,
  auth: Pick<AuthService, 'getIdToken'>,
  defaultTimeoutMs = DEFAULT_TIMEOUT_MS,
): ApiClient {
  const http = axios.create({baseURL: functionsUrl, validateStatus: null});
  const rejectionListeners = new Set<(uid: string) => void>();

  async function sendRequest(
    request: ApiRequest,
    signal: AbortSignal,
    forceRefresh: boolean,
  ) {
    const token = await auth.getIdToken(request.uid, forceRefresh);
    return http.request<unknown>({
      method: request.method,
      url: request.path,
      data: request.body,
      headers: {...request.headers, Authorization: `Bearer ${token}`},
      signal,
    });
  }

  async function sendWithTokenRefresh(
    request: ApiRequest,
    signal: AbortSignal,
  ) {
    let response = await sendRequest(request, signal, false);
    if (response.status === 401) {
      response = await sendRequest(request, signal, true);
    }
    if (response.status === 401 && !request.isRepeated401Transient) {
      throw new CredentialsRejectedError(
        `${request.path} returned status 401 for a refreshed token`,
      );
    }
    if (response.status >= 400) {
      throw new HttpStatusError(request, response.status);
    }
    return response;
  }

  return {
    async request(request) {
      try {
        return await runWithTimeout(
          request.timeoutMs ?? defaultTimeoutMs,
          signal => sendWithTokenRefresh(request, signal),
        );
      } catch (error) {
        if (error instanceof CredentialsRejectedError) {
          rejectionListeners.forEach(listener => listener(request.uid));
        }
        throw error;
      }
    },

    onCredentialsRejected(listener) {
      rejectionListeners.add(listener);
      return () => rejectionListeners.delete(listener);
    },
  };
}
