import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createFakeBackend } from '../../dev/fakeBackend';
import { PYTHON_PATH, SERVER_ENVIRONMENT } from '../../dev/server/environment';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createHttpApi } from '../../src/services/api/httpApi';

const startFakeBackend = async () => ({
  createInstitution: async () => ({
    api: createFakeBackend().api,
    credentials: TEST_LOGIN,
  }),
  stop: async () => {},
});

const startRealBackend = async () => {
  const server = spawn(PYTHON_PATH, [path.join(__dirname, 'serve.py')], {
    env: SERVER_ENVIRONMENT,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(server, 'spawn');
  const lines = createInterface(server.stdout)[Symbol.asyncIterator]();
  const readMessage = async () => {
    const { value, done } = await lines.next();
    if (done) {
      throw new Error('serve.py exited; its stderr has the cause');
    }
    return JSON.parse(value);
  };
  const api = createHttpApi(await readMessage());
  return {
    async createInstitution() {
      server.stdin.write('\n');
      return { api, credentials: await readMessage() };
    },
    async stop() {
      server.stdin.end();
      await once(server, 'exit');
    },
  };
};

export const BACKENDS = [
  ['fake backend', startFakeBackend],
  ['real client and server', startRealBackend],
] as const;
