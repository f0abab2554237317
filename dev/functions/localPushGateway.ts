import type {PushGateway} from '../../functions/PushGateway';
import {sendJson} from '../stack/sendJson';

/** Function workers share no memory, so each call is forwarded to the dev server's in-memory gateway. */
export function createLocalPushGateway(devServerUrl: string): PushGateway {
  async function forwardCall(method: keyof PushGateway, body: object) {
    await sendJson('POST', `${devServerUrl}/push-gateway/${method}`, body);
  }

  return {
    register: (userId, token) => forwardCall('register', {userId, token}),
    unregister: userId => forwardCall('unregister', {userId}),
    send: (userId, payload) => forwardCall('send', {userId, payload}),
  };
}
