import { getPorts, HOST, TEST_PORT_OFFSET } from '../../dev/environment';

export const PORTS = getPorts(TEST_PORT_OFFSET);

export const BROWSER_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH,
  // Fails every request that is not to loopback, without the latency of request interception.
  args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`, '--disable-quic'],
};

export const CONTEXT_OPTIONS = {
  baseURL: `http://${HOST}:${PORTS.web}`,
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/New_York',
};
