import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE_PATH = path.resolve(__dirname, '../../../../.env');
if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const API_PORT = PREVIEW_PORT + 1;
/** E2E_API_URL selects an API that is already running. */
export const API_URL =
  process.env.E2E_API_URL || `http://127.0.0.1:${API_PORT}`;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH?.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name))
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable'
    );
  }
  return executablePath;
}
