import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Credentials } from '../../src/services/api/types';
import { TEST_INSTITUTION_NAME, TEST_LOGIN } from '../testLogin';
import { PYTHON_PATH, SERVER_ENVIRONMENT } from './environment';

export interface TemporaryServer {
  apiUrl: string;
  databaseUrl: string;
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
  const stop = async (): Promise<void> => {
    child.stdin.end();
    await exit;
  };
  for await (const line of createInterface(child.stdout)) {
    return { ...JSON.parse(line), stop };
  }
  throw new Error('run_temporary_server.py exited before the API started');
};

/** Creates an institution with a unique username, and returns its login. */
export const createInstitution = async (
  databaseUrl: string,
  name = TEST_INSTITUTION_NAME,
): Promise<Credentials> => {
  const username = `${TEST_LOGIN.username}-${randomUUID().slice(0, 8)}`;
  const { password } = TEST_LOGIN;
  const execution = promisify(execFile)(
    PYTHON_PATH,
    [
      '-m',
      'obsteady',
      'create-institution',
      `--name=${name}`,
      `--username=${username}`,
      '--password-stdin',
    ],
    { env: { ...SERVER_ENVIRONMENT, DATABASE_URL: databaseUrl } },
  );
  execution.child.stdin?.end(password);
  await execution;
  return { username, password };
};
