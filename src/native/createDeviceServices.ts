import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../services/createServices';
import {createNetworkMonitor} from '../services/device/network';
import {createFileStore} from './fileStore';
import {haptics} from './haptics';
import {createInAppBrowser} from './inAppBrowser';
import {keepAwake} from './keepAwake';
import {createNotifications} from './notifications';
import {screenReader} from './screenReader';

export function createDeviceServices(): DeviceServices {
  return {
    // Only the default export is excluded from iCloud backups; createAsyncStorage() is not.
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    files: createFileStore(),
    notifications: createNotifications(),
    haptics,
    keepAwake,
    screenReader,
    inAppBrowser: createInAppBrowser(),
  };
}
