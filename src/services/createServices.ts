import {createApiClient, type ApiClient} from './api/apiClient';
import type {AuthService} from './auth/authService';
import {
  createFirebaseAuthService,
  type FirebaseAuthConnection,
} from './auth/firebaseAuthService';
import {
  createCompletionQueue,
  type CompletionQueue,
} from './completions/completionQueue';
import type {FileStore} from './device/fileStore';
import type {Haptics} from './device/haptics';
import type {InAppBrowser} from './device/inAppBrowser';
import type {KeepAwake} from './device/keepAwake';
import type {NetworkMonitor} from './device/network';
import type {Notifications} from './device/notifications';
import type {PushReceiver} from './device/pushReceiver';
import type {ScreenReader} from './device/screenReader';
import type {KeyValueStorage} from './device/storage';

export interface DeviceServices {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  files: FileStore;
  notifications: Notifications;
  haptics: Haptics;
  keepAwake: KeepAwake;
  screenReader: ScreenReader;
  inAppBrowser: InAppBrowser;
  /** Absent without a push vendor. Reminders then come from the device's alarms alone. */
  push?: PushReceiver;
}

export interface FirebaseConnection extends FirebaseAuthConnection {
  /** The URL that function names are appended to. */
  functionsUrl: string;
}

export interface Services extends DeviceServices {
  auth: AuthService;
  api: ApiClient;
  completionQueue: CompletionQueue;
}

export function createServices(
  device: DeviceServices,
  firebase: FirebaseConnection,
): Services {
  const auth = createFirebaseAuthService(firebase, device.storage);
  const api = createApiClient(firebase.functionsUrl, auth);
  return {
    ...device,
    auth,
    api,
    completionQueue: createCompletionQueue(device.storage, api),
  };
}
