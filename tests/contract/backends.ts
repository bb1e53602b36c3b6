import { createFakeBackend } from '../../dev/fakeBackend';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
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
  const { apiUrl, createInstitution, stop } = await startTemporaryServer();
  return {
    createInstitution: async () => ({
      api: createHttpApi(apiUrl),
      credentials: await createInstitution(),
    }),
    stop,
  };
};

export const BACKENDS = [
  ['fake backend', startFakeBackend],
  ['real client and server', startRealBackend],
] as const;
