import type {ClassNotification} from '../src/domain/classNotification';

/** A user has at most one registered device. `userId` is the Firebase Authentication uid. */
export interface PushGateway {
  /** Replaces the user's device token. Idempotent. */
  register(userId: string, token: string): Promise<void>;

  /** Removes the user's device token. Also resolves if there is none. */
  unregister(userId: string): Promise<void>;

  /** Resolves once the push is accepted for delivery. A rejected send is retried on the next tick. */
  send(userId: string, payload: ClassNotification): Promise<void>;
}
