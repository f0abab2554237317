import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import type {FirebaseConnection} from '../services/createServices';
import type {KeyValueStorage} from '../services/device/storage';

interface FirebaseProject {
  projectId: string;
  apiKey: string;
  functionsRegion: string;
}

export function createFirebaseConnection(
  {projectId, apiKey, functionsRegion}: FirebaseProject,
  storage: KeyValueStorage,
): FirebaseConnection {
  return {
    functionsUrl: `https://${functionsRegion}-${projectId}.cloudfunctions.net`,
    tokenUrl: `https://securetoken.googleapis.com/v1/token?key=${apiKey}`,
    initializeAuth: () =>
      initializeAuth(initializeApp({apiKey, projectId}), {
        persistence: getReactNativePersistence(storage),
      }),
  };
}
