import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createDeviceServices} from './src/native/createDeviceServices';
import {createFirebaseConnection} from './src/native/firebaseConnection';
import {createServices} from './src/services/createServices';

// babel.config.js validates these settings and inlines them at build time.
const firebaseProject = {
  projectId: process.env.FIREBASE_PROJECT_ID,
  apiKey: process.env.FIREBASE_API_KEY,
  functionsRegion: process.env.FIREBASE_FUNCTIONS_REGION,
};

const device = createDeviceServices();
const services = createServices(
  device,
  createFirebaseConnection(firebaseProject, device.storage),
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
