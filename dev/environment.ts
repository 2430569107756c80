/** The `demo-` prefix keeps the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-grandstamp';
export const HOST = '127.0.0.1';

/** Tests use their own ports, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 10_000;

const BASE_PORTS = {
  web: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
};

export type Ports = typeof BASE_PORTS;

export function getPorts(offset: number): Ports {
  return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset])) as Ports;
}
