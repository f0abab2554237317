import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import {createDeviceServices} from '../../src/native/createDeviceServices';
import {createServices} from '../../src/services/createServices';
import {createEmulatorConnection} from '../client/emulatorConnection';
import {createPollingPushReceiver} from '../client/pollingPushReceiver';
import {DEV_ADDRESSES} from './devAddresses';

const device = createDeviceServices();
const services = createServices(
  {
    ...device,
    push: createPollingPushReceiver(DEV_ADDRESSES.devServerUrl, device.storage),
  },
  createEmulatorConnection(
    DEV_ADDRESSES,
    getReactNativePersistence(device.storage),
  ),
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
