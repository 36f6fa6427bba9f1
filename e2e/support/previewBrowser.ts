import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Page } from 'playwright-core';
import sirv from 'sirv';

import { PREVIEW_EXPORT_DIRECTORY } from './exportPreview';
import { findChromium } from './findChromium';

const DEFAULT_TIME = '2027-01-12T08:12:00';

export interface Device {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const PHONE: Device = { width: 393, height: 852, insets: { top: 59, bottom: 34 } };

export interface PageOptions {
  /** Comma-separated names from dev/scenarios. Without it the app is a fresh install. */
  scenario?: string;
  /** Local time at launch, in ISO 8601. */
  time?: string;
  platform?: 'ios' | 'android';
  device?: Device;
  colorScheme?: 'light' | 'dark';
}

export interface PreviewBrowser {
  openPage(options?: PageOptions): Promise<Page>;
  /** Starts afresh in an open page, which is much cheaper than opening another. */
  relaunchApp(page: Page, options: PageOptions): Promise<void>;
  close(): Promise<void>;
}

/** Serves the static export on a loopback port and starts Chromium. */
export async function startPreviewBrowser(): Promise<PreviewBrowser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  const server = createServer(sirv(PREVIEW_EXPORT_DIRECTORY, { maxAge: 3600 })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function relaunchApp(page: Page, options: PageOptions): Promise<void> {
    const { scenario, time = DEFAULT_TIME, platform = 'ios', device = PHONE } = options;
    const query = new URLSearchParams({ time, platform, ...(scenario && { scenario }) });
    await page.setViewportSize({ width: device.width, height: device.height });
    await page.goto(`http://127.0.0.1:${port}/?${query.toString()}`);
  }

  return {
    async openPage(options = {}) {
      const { device = PHONE, colorScheme = 'light' } = options;
      const page = await browser.newPage({
        deviceScaleFactor: 1.5,
        colorScheme,
        locale: 'en-US',
        timezoneId: 'America/New_York',
      });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await relaunchApp(page, options);
      return page;
    },
    relaunchApp,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
