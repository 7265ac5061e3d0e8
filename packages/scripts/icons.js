// Draws the app's icons: a 1 in a ring of the eight counts.
import { chromium } from '@playwright/test';
import { range } from '@unocho/core/numbers';
import { readFileSync } from 'node:fs';
import { findBrowser } from './tasks/browser.js';
import { fromRoot } from './tasks/run.js';

const font = readFileSync(
  fromRoot('packages/native/fonts/LibreFranklin-ExtraBold.ttf'),
  'base64',
);

const dots = range(8).map((beat) => {
  const radius = beat % 4 === 0 ? 6 : 3.6;
  return `<circle cy="-33" r="${radius}" opacity="${beat === 0 ? 1 : 0.55}" transform="rotate(${beat * 45})"/>`;
});

const drawing = ({ scale, cornerRadius }) => `
  <style>@font-face { font-family: Mark; src: url(data:font/ttf;base64,${font}) } body { margin: 0 }</style>
  <svg viewBox="-50 -50 100 100" style="display: block">
    <linearGradient id="rose" x2="0.6" y2="1"><stop stop-color="#f43f5e"/><stop offset="1" stop-color="#9f1239"/></linearGradient>
    ${cornerRadius === undefined ? '' : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#rose)"/>`}
    <g fill="white" transform="scale(${scale})">
      ${dots.join('')}
      <text x="-0.5" y="17.5" text-anchor="middle" font-family="Mark" font-size="48">1</text>
    </g>
  </svg>`;

const ICONS = {
  icon: { size: 1024, scale: 1, cornerRadius: 0 },
  favicon: { size: 192, scale: 1.12, cornerRadius: 22 },
  // Android may crop all but the middle 61% of an adaptive icon.
  mark: { size: 1024, scale: 0.72 },
};

const browser = await chromium.launch({ executablePath: findBrowser() });
for (const [name, { size, ...look }] of Object.entries(ICONS)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(drawing(look));
  await page.screenshot({
    path: fromRoot(`packages/native/img/${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
