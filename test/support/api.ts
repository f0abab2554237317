import axios from 'axios';
import {stack} from './stack';

/** An axios client that sends the user's token, if any, and resolves for every status. */
export function createApiCaller(
  user?: {idToken: string},
  baseURL = `${stack.functionsUrl}/api`,
) {
  return axios.create({
    baseURL,
    headers: user ? {Authorization: `Bearer ${user.idToken}`} : {},
    proxy: false,
    validateStatus: null,
  });
}

export function callDeleteAccount(
  user?: {idToken: string},
  url = `${stack.functionsUrl}/deleteAccount`,
) {
  return createApiCaller(user, url).post('', {data: {}});
}
