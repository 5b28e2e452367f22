import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Starts a loopback SMS gateway that appends { headers, body } to `requests` and then calls
 * `sendResponse(response)`. Returns { url, requests, close }.
 */
export async function startFakeSmsGateway(sendResponse = response => response.end()) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/send`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
