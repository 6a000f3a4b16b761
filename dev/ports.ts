import firebaseConfig from '../firebase.dev.json';

const { emulators } = firebaseConfig;

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  metro: 8081,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebSocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  functionsInspector: 9239,
  emulatorHub: emulators.hub.port,
  smtp: 2525,
  inbox: 8025,
  media: 8027,
} as const;
