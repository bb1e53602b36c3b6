import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** The server has no defaults of its own. These are for development and tests. */
export const SERVER_ENVIRONMENT = {
  ...process.env,
  DATABASE_URL: process.env.DATABASE_URL || 'postgresql:///obsteady_dev',
  TOKEN_SECRET:
    process.env.TOKEN_SECRET || 'token-secret-of-the-development-server',
  PYTHONPATH: SERVER_DIRECTORY,
};
