// Draws the app's icon, Android foreground and splash from the pot drawing: node scripts/draw-icons.js
import fs from 'node:fs';
import sharp from 'sharp';
import { inRoot } from './shell.js';

const inApp = (...parts) => inRoot('frontend', 'app', ...parts);
const readJson = (...parts) => JSON.parse(fs.readFileSync(inApp(...parts), 'utf8'));

const { light } = readJson('theme', 'palette.json');
const pot = readJson('assets', 'drawings.json').house_cook.join('');

// `span` is the width of the picture in the drawing's units, in which the plate is 72 across.
const PICTURES = {
  icon: { pixels: 1024, span: 92, ground: light.panel },
  mark: { pixels: 1024, span: 128, ground: 'none' },
  splash: { pixels: 512, span: 72, ground: 'none' },
};

for (const [name, { pixels, span, ground }] of Object.entries(PICTURES)) {
  const corner = 24 - span / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${span} ${span}">
      <rect x="${corner}" y="${corner}" width="${span}" height="${span}" fill="${ground}"/>
      <circle cx="24" cy="24" r="36" fill="${light.page}"/>
      <path d="${pot}" fill="none" stroke="${light.text}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(inApp('assets', `${name}.png`));
}
