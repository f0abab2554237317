import axios from 'axios';
import uuid from 'react-native-uuid';
import type {ClassNotification} from '../../src/domain/classNotification';
import type {PushReceiver} from '../../src/services/device/pushReceiver';
import type {KeyValueStorage} from '../../src/services/device/storage';

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 1500;
const TOKEN_KEY = 'dev:push-token';
const SEQUENCE_KEY = 'dev:push-sequence';

interface PushList {
  pushes: {sequence: number; payload: ClassNotification}[];
}

/** Receives the local PushGateway's sends by polling the dev server. */
export function createPollingPushReceiver(
  devServerUrl: string,
  storage: KeyValueStorage,
): PushReceiver {
  async function fetchPushes(token: string): Promise<PushList['pushes']> {
    const after = (await storage.getItem(SEQUENCE_KEY)) ?? 0;
    try {
      const response = await axios.get<PushList>(`${devServerUrl}/pushes`, {
        params: {token, after},
        timeout: POLL_TIMEOUT_MS,
      });
      return response.data.pushes;
    } catch {
      // Offline. The pushes are delivered by a later poll.
      return [];
    }
  }

  async function deliverPushes(
    listener: (notification: ClassNotification) => void,
  ): Promise<void> {
    const token = await storage.getItem(TOKEN_KEY);
    for (const {sequence, payload} of token ? await fetchPushes(token) : []) {
      await storage.setItem(SEQUENCE_KEY, String(sequence));
      listener(payload);
    }
  }

  return {
    async getToken() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? uuid.v4();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    async deleteToken() {
      await storage.removeItem(TOKEN_KEY);
      await storage.removeItem(SEQUENCE_KEY);
    },
    subscribe(listener) {
      const timer = setInterval(
        () => deliverPushes(listener),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
