import { devEnvironment } from '@workout-meal-log/dev/devEnvironment';
import { runPreviewExpo } from '@workout-meal-log/dev/expo';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { type Browser, chromium } from 'playwright-core';
import which from 'which';

import { startTestServer, type TestServer } from '../testServer';
import { BROWSER_CLOCK } from './appPage';

const STARTUP_RETRY_OPTIONS = { retries: 600, delay: 500 };
const COLD_BUNDLE_TIMEOUT_MS = 900_000;

export interface PreviewAddresses {
  apiUrl: string;
  previewUrl: string;
}

export interface TestPreview {
  addresses: PreviewAddresses;
  server: TestServer;
  stop: () => Promise<void>;
}

export async function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: devEnvironment.CHROMIUM_PATH ?? (await which('chromium')),
    // Skia needs WebGL, which SwiftShader provides without a GPU.
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
}

/** Loads the app once, so that no test waits for the bundler. */
async function warmUpBundler(previewUrl: string): Promise<void> {
  await retry(() => fetch(previewUrl), STARTUP_RETRY_OPTIONS);
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
    const loadFailure = new Promise((_, reject) => {
      page.on('pageerror', reject);
      page.on('response', async (response) => {
        if (response.status() >= 500) reject(new Error(await response.text()));
      });
    });
    const welcomeScreen = page
      .goto(previewUrl)
      .then(() => page.getByRole('button', { name: 'Continue with email' }).waitFor());
    await Promise.race([welcomeScreen, loadFailure]);
  } finally {
    await browser.close();
  }
}

/** Starts a test server and the browser preview on free loopback ports. */
export async function startTestPreview(expoFlags: string[] = []): Promise<TestPreview> {
  const server = await startTestServer({ getNow: () => BROWSER_CLOCK.now });
  const port = String(await getPort({ host: 'localhost' }));
  const previewUrl = `http://localhost:${port}`;
  const bundler = runPreviewExpo(['start', '--web', '--localhost', '--port', port, ...expoFlags], {
    // CI turns file watching off, so an edit does not reload a page under test.
    env: { EXPO_PUBLIC_API_PORT: new URL(server.url).port, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  });

  async function stopPreview(): Promise<void> {
    bundler.kill();
    await bundler;
    await server.stop();
  }

  try {
    await warmUpBundler(previewUrl);
  } catch (error) {
    await stopPreview();
    throw error;
  }
  return { addresses: { apiUrl: server.url, previewUrl }, server, stop: stopPreview };
}
