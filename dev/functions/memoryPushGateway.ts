import type {PushGateway} from '../../functions/PushGateway';
import type {ClassNotification} from '../../src/domain/classNotification';

export interface RecordedPush {
  /** Starts at 1 and increases with each send. */
  sequence: number;
  userId: string;
  payload: ClassNotification;
}

export interface PushFilter {
  /** The device token that was registered when the push was sent. */
  token?: string;
  userId?: string;
  /** Selects pushes with a greater `sequence`. */
  after?: number;
}

/** Records sends instead of delivering them. */
export class MemoryPushGateway implements PushGateway {
  private readonly tokensByUserId = new Map<string, string>();
  private readonly deliveries: {token: string; push: RecordedPush}[] = [];

  async register(userId: string, token: string): Promise<void> {
    this.tokensByUserId.set(userId, token);
  }

  async unregister(userId: string): Promise<void> {
    this.tokensByUserId.delete(userId);
  }

  async send(userId: string, payload: ClassNotification): Promise<void> {
    const token = this.getRegisteredToken(userId);
    if (!token) {
      throw new Error(`No push token is registered for user ${userId}`);
    }
    const sequence = this.deliveries.length + 1;
    this.deliveries.push({token, push: {sequence, userId, payload}});
  }

  getRegisteredToken(userId: string): string | null {
    return this.tokensByUserId.get(userId) ?? null;
  }

  listPushes({token, userId, after = 0}: PushFilter = {}): RecordedPush[] {
    return this.deliveries
      .slice(after)
      .filter(delivery => token === undefined || delivery.token === token)
      .map(delivery => delivery.push)
      .filter(push => userId === undefined || push.userId === userId);
  }
}
