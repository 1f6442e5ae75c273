// Renders icon.svg to the app's images: `node scripts/run.js assets/render.js`.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '@/e2e/support/browser';

const source = 'assets/icon.svg';

// Android cuts adaptive icons and splash images to a circle, which the bars must fit inside.
const barsAlone = (scale) => `#ground { display: none } svg { scale: ${scale} }`;

const IMAGES = {
  icon: { size: 1024, style: '' },
  'adaptive-icon': { size: 1024, style: barsAlone(0.6) },
  splash: { size: 1024, style: barsAlone(0.9) },
  notification: { size: 96, style: `${barsAlone(1.25)} svg { filter: brightness(0) invert(1) }` },
  favicon: { size: 96, style: 'svg { border-radius: 20% }' },
};

async function render() {
  const browser = await chromium.launch(launchOptions());
  for (const [name, { size, style }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${readFileSync(source)}`);
    await page.screenshot({
      path: source.replace(/icon\.svg$/, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

render();
