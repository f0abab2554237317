import type {ClassNotification} from '../../domain/classNotification';

/** The device's end of the server's PushGateway. */
export interface PushReceiver {
  getToken(): Promise<string>;
  /** Invalidates the token, so that this device receives nothing more that is sent to it. */
  deleteToken(): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (notification: ClassNotification) => void): () => void;
}
