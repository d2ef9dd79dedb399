// Renders assets/icon.svg to the PNGs of both phone projects. Usage: node scripts/render-icons.mjs [path to Chromium]
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = readFileSync('assets/icon.svg', 'utf8');
const wholeCanvas = icon.replace(/viewBox="[^"]*"/, 'viewBox="0 0 108 108"');

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();

async function render(path, size, svg, style = '') {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
  await page.screenshot({ path, omitBackground: true });
}

await render('ios/FoundationSteps/Images.xcassets/AppIcon.appiconset/icon.png', 1024, icon);
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const launcher = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  // Android 7 has no adaptive icons, and shows this one as it is.
  await render(`${launcher}.png`, 48 * scale, icon, 'svg { clip-path: inset(4% round 16%) }');
  await render(`${launcher}_background.png`, 108 * scale, wholeCanvas, '#foreground { display: none }');
  await render(`${launcher}_foreground.png`, 108 * scale, wholeCanvas, '#background { display: none }');
}
await browser.close();
