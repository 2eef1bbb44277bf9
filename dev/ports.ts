/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const DEV_PROJECT_ID = 'demo-porchlight';

/** Loopback ports of the development stack. firebase.json repeats the three emulator ports. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  mailGateway: 2526,
  dns: 5354,
  devServer: 4010,
  preview: 8081,
} as const;
