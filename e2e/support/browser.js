// How the browser tests and the benchmark find Chromium and serve the web build.
import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found = process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

export const launchOptions = () => ({
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
});

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

export const serveArguments = (port) => ['scripts/expo.js', 'serve', '--port', String(port)];
