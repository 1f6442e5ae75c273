import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE, serveArguments } from './e2e/support/browser';

const port = Number(process.env.PORT ?? 8471);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'jsconfig.json',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { baseURL, viewport: PHONE, actionTimeout: 20_000, launchOptions: launchOptions() },
  webServer: { command: `node ${serveArguments(port).join(' ')}`, url: baseURL },
});
