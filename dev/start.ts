import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { SEED_ENTRIES } from './seedEntries';
import {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './server/environment';
import { TEST_INSTITUTION_NAME, TEST_LOGIN } from './testLogin';

const POLL_INTERVAL_MS = 250;

const API = {
  name: 'API',
  command:
    '.venv/bin/python -m uvicorn --factory obsteady.main:create_app --reload --reload-dir obsteady --log-level warning',
  cwd: SERVER_DIRECTORY,
  env: SERVER_ENVIRONMENT,
  url: 'http://127.0.0.1:8000',
  healthPath: '/health',
};

const METRO = {
  name: 'Metro',
  command: 'react-native start --no-interactive',
  url: 'http://localhost:8081',
  healthPath: '/status',
};

const PREVIEW = {
  name: 'Preview',
  command: 'npm run --silent preview -- --logLevel warn',
  url: 'http://127.0.0.1:5173',
  healthPath: '/',
};

/** Returns what keeps the API from starting, or null when its database is ready. */
const prepareDatabase = (): string | null => {
  if (!existsSync(PYTHON_PATH)) {
    return 'run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`.';
  }
  const { status, stderr } = spawnSync(
    PYTHON_PATH,
    [path.join(__dirname, 'server/prepare_database.py')],
    {
      cwd: SERVER_DIRECTORY,
      env: SERVER_ENVIRONMENT,
      encoding: 'utf8',
      input: JSON.stringify({
        institution: { name: TEST_INSTITUTION_NAME, ...TEST_LOGIN },
        entries: SEED_ENTRIES,
      }),
    },
  );
  return status === 0 ? null : stderr.trim();
};

const isHealthy = (url: string): Promise<boolean> =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

const apiProblem = prepareDatabase();
const services = apiProblem === null ? [PREVIEW, METRO, API] : [PREVIEW, METRO];

const printAddressesWhenReady = async (): Promise<void> => {
  for (const { url, healthPath } of services) {
    while (!(await isHealthy(url + healthPath))) {
      // An unreferenced timer lets the process exit when a service fails to start.
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  const lines = [
    ...services.map(({ name, url }) => `${name.padEnd(8)} ${url}`),
    `No API   ${PREVIEW.url}/?backend=fake`,
    `Login    ${TEST_LOGIN.username} / ${TEST_LOGIN.password}`,
    ...(apiProblem === null ? [] : [`\nThe API is not running: ${apiProblem}`]),
  ];
  console.log(`\n${lines.join('\n')}\n\nCtrl-C stops everything.\n`);
};

concurrently(services, {
  killOthersOn: ['failure', 'success'],
  padPrefix: true,
}).result.catch(() => {
  process.exitCode = 1;
});

printAddressesWhenReady();
