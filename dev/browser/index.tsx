// First, so that IndexedDB opens while the other modules are evaluated.
import {pendingFileStore} from './standIns/fileStore';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../../App';
import {createServices} from '../../src/services/createServices';
import {createNetworkMonitor} from '../../src/services/device/network';
import {createEmulatorConnection} from '../client/emulatorConnection';
import {createPollingPushReceiver} from '../client/pollingPushReceiver';
import {browserHaptics} from './standIns/haptics';
import {newTabBrowser} from './standIns/inAppBrowser';
import {browserKeepAwake} from './standIns/keepAwake';
import {correctMediaVolumeScale} from './standIns/mediaVolume';
import {createBrowserNotifications} from './standIns/notifications';
import {browserScreenReader} from './standIns/screenReader';

// Off by default in a browser, which leaves hidden tabs focusable.
enableScreens();
correctMediaVolumeScale();

const services = createServices(
  {
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    files: await pendingFileStore,
    notifications: createBrowserNotifications(),
    haptics: browserHaptics,
    keepAwake: browserKeepAwake,
    screenReader: browserScreenReader,
    inAppBrowser: newTabBrowser,
    push: createPollingPushReceiver(
      import.meta.env.VITE_DEV_SERVER_URL,
      AsyncStorage,
    ),
  },
  createEmulatorConnection(
    {
      projectId: import.meta.env.VITE_PROJECT_ID,
      authEmulatorUrl: import.meta.env.VITE_AUTH_EMULATOR_URL,
      functionsUrl: import.meta.env.VITE_FUNCTIONS_URL,
    },
    browserLocalPersistence,
  ),
);

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} />,
);
