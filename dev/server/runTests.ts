import { spawnSync } from 'node:child_process';
import {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './environment';

const { error, status } = spawnSync(
  PYTHON_PATH,
  ['-m', 'pytest', ...process.argv.slice(2)],
  { cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT, stdio: 'inherit' },
);
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
