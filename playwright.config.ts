import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const port = process.env.PREVIEW_PORT ?? '8090';

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  }
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    // Phones do not hint glyphs, and hinting changes text widths.
    launchOptions: { executablePath: findChromiumPath(), args: ['--font-render-hinting=none'] },
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --port ${port}`,
    url: `http://localhost:${port}`,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.bench.ts', timeout: 0 },
  ],
});
