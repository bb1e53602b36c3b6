import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpApi } from '../../src/services/api/httpApi';

// What the client makes of a captive portal or a proxy that answers in the server's place.

let statusCode: number | null;
let api;

const server = createServer((_request, response) => {
  if (statusCode !== null) {
    response.writeHead(statusCode, { 'Content-Type': 'text/html' });
    response.end('<h1>Guest Wi-Fi</h1>');
  }
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = createHttpApi(`http://127.0.0.1:${server.address().port}`);
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test.each([
  ['a list', 200, () => api.listEntries('token')],
  ['a sign-in', 200, () => api.signIn({ username: 'a', password: 'b' })],
  ['a deletion', 200, () => api.deleteEntry('token', 'id')],
  ['a deletion', 404, () => api.deleteEntry('token', 'id')],
  ['an update', 409, () => api.updateEntry('token', 'id', {})],
  ['a list', 401, () => api.listEntries('token')],
  ['a list', 503, () => api.listEntries('token')],
])('%s answered by a page with status %i is unavailable', (_, status, send) => {
  statusCode = status;
  return expect(send()).rejects.toMatchObject({
    failure: { kind: 'unavailable' },
  });
});

test('a request that gets no answer times out', () => {
  statusCode = null;
  return expect(api.listEntries('token')).rejects.toMatchObject({
    failure: { kind: 'timeout' },
  });
});
