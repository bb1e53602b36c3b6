import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Credentials } from '../../src/services/api/types';
import { TEST_INSTITUTION_NAME, TEST_LOGIN } from '../testLogin';
import { PYTHON_PATH, SERVER_ENVIRONMENT } from './environment';

interface TemporaryServer {
  apiUrl: string;
  /** Returns the login of a new, empty institution. */
  createInstitution(name?: string): Promise<Credentials>;
  /** Stops the API and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real API on a free port and a new database, with the fixtures that pytest uses. */
export const startTemporaryServer = async (): Promise<TemporaryServer> => {
  const child = spawn(
    PYTHON_PATH,
    [path.join(__dirname, 'run_temporary_server.py')],
    { env: SERVER_ENVIRONMENT, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  let institutionCount = 0;

  const readLine = async (): Promise<string> => {
    const { value, done } = await lines.next();
    if (done) {
      throw new Error(
        'run_temporary_server.py exited; its stderr has the cause',
      );
    }
    return value;
  };

  return {
    apiUrl: await readLine(),
    async createInstitution(name = TEST_INSTITUTION_NAME) {
      institutionCount += 1;
      const login = {
        ...TEST_LOGIN,
        username: `${TEST_LOGIN.username}-${institutionCount}`,
      };
      child.stdin.write(`${JSON.stringify({ name, ...login })}\n`);
      await readLine();
      return login;
    },
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
};
