import axios, {type AxiosRequestConfig} from 'axios';
import {initializeApp} from 'firebase/app';
import {
  type Auth,
  initializeAuth,
  type Persistence,
  signOut,
} from 'firebase/auth';
import {
  PAGE_SETTINGS_ELEMENT_ID,
  type PageSettings,
} from '../../src/domain/admin/pageSettings';
import {getErrorStatus} from './requestErrors';

const REQUEST_TIMEOUT_MS = 30_000;

export type AuthFactory = (apiKey: string, persistence: Persistence) => Auth;

export interface Connection {
  auth: Auth;
  hasMediaStore: boolean;
  /** Sends the request with the user's ID token, and returns the response body. */
  sendRequest<Body = void>(config: AxiosRequestConfig): Promise<Body>;
}

export const createFirebaseAuth: AuthFactory = (apiKey, persistence) =>
  initializeAuth(initializeApp({apiKey}), {persistence});

function readPageSettings(): PageSettings {
  const json = document.getElementById(PAGE_SETTINGS_ELEMENT_ID)?.textContent;
  if (!json) {
    throw new Error(`The page has no #${PAGE_SETTINGS_ELEMENT_ID} element`);
  }
  return JSON.parse(json);
}

/** `basePath` starts with a function's name, and prefixes the `url` of each request. */
export function createConnection(
  createAuth: AuthFactory,
  {persistence, basePath}: {persistence: Persistence; basePath: string},
): Connection {
  const {apiKey, functionsUrl, hasMediaStore} = readPageSettings();
  const auth = createAuth(apiKey, persistence);
  const http = axios.create({
    baseURL: axios.getUri({baseURL: functionsUrl, url: basePath}),
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    forceRefresh = false,
  ): Promise<Body> {
    const idToken = await auth.currentUser?.getIdToken(forceRefresh);
    const headers = {
      ...config.headers,
      Authorization: idToken && `Bearer ${idToken}`,
    };
    try {
      const response = await http.request<Body>({...config, headers});
      return response.data;
    } catch (error) {
      if (idToken && getErrorStatus(error) === 401) {
        if (!forceRefresh) {
          return sendRequest(config, true);
        }
        await signOut(auth);
      }
      throw error;
    }
  }

  return {auth, hasMediaStore, sendRequest};
}
