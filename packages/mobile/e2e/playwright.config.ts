import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './support/environment';

const STARTUP_TIMEOUT_MS = 300_000;

const testServer = {
  command: `poetry -C packages/server run python -m dev.test_server --port ${API_PORT}`,
  cwd: '../../..',
  url: `${API_URL}/health`,
  timeout: STARTUP_TIMEOUT_MS,
  // The server drops its database on SIGTERM.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
} as const;

const previewServer = {
  command:
    'npx vite build dev && npx vite preview dev --host 127.0.0.1 --logLevel silent',
  cwd: '..',
  env: { API_URL, PREVIEW_PORT: String(PREVIEW_PORT) },
  url: PREVIEW_URL,
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../test-results/${PREVIEW_PORT}`,
  // The tests share one server, and some change its coverage or scoring model.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    // Camera animations are slow where Chromium renders WebGL in software.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.E2E_API_URL
    ? [previewServer]
    : [testServer, previewServer],
});
