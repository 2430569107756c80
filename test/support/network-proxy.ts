import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

import { PORTS } from './browser';
import { HOST } from '../../dev/environment';

/**
 * Starts an HTTP proxy for one browser context. It forwards only to the test's own loopback ports.
 * `offline` resets backend connections and `stalled` leaves them unanswered. The app's files always load.
 * `recordTraffic` receives each chunk of every backend request and response body.
 */
export async function startNetworkProxy(recordTraffic = () => {}) {
  const backendPorts = [PORTS.auth, PORTS.firestore, PORTS.functions];
  const openResponses = new Set();
  let mode = 'online';

  const server = createServer((request, response) => {
    const url = new URL(request.url);
    const isBackend = backendPorts.includes(Number(url.port));
    const isAllowed = url.hostname === HOST && (isBackend || Number(url.port) === PORTS.web);
    const isForwarding = () => !isBackend || mode === 'online';
    if (!isAllowed || (isBackend && mode === 'offline')) return response.destroy();
    if (isBackend) openResponses.add(response.on('close', () => openResponses.delete(response)));
    if (!isForwarding()) return;

    const upstream = sendRequest(
      url,
      // Connections are not pooled, because the emulator may close one just as it is reused.
      { method: request.method, headers: { ...request.headers, connection: 'close' }, agent: false },
      (upstreamResponse) => {
        if (isBackend) upstreamResponse.on('data', recordTraffic);
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
        upstreamResponse
          .on('data', (chunk) => isForwarding() && response.write(chunk))
          .on('end', () => isForwarding() && response.end());
      },
    );
    response.on('close', () => upstream.destroy());
    if (isBackend) request.on('data', recordTraffic);
    request.pipe(upstream).on('error', () => response.destroy());
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    settings: { server: `http://${HOST}:${server.address().port}`, bypass: '<-loopback>' },
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'offline') openResponses.forEach((response) => response.destroy());
    },
    close: () => server.close().closeAllConnections(),
  };
}
