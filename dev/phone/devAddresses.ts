const PROJECT_ID = 'demo-medical-yoga';

/** The addresses of `npm run dev`. `npm run android` forwards these ports with `adb reverse`. */
export const DEV_ADDRESSES = {
  projectId: PROJECT_ID,
  authEmulatorUrl: 'http://127.0.0.1:9099',
  functionsUrl: `http://127.0.0.1:5001/${PROJECT_ID}/us-central1`,
  devServerUrl: 'http://127.0.0.1:5174',
};
