/** Renders the app icons and splash images into assets/icons. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '@/theme/colors';

import { CHROMIUM_OPTIONS } from '../automation/preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const IMAGE_SIZE = 1024;
const PETAL_ANGLES = [0, 72, 144, 216, 288];
/** The distance from the blossom's centre to the tip of a petal, in its own coordinates. */
const BLOSSOM_RADIUS = 22.5;

/** The blossom's diameter as a percentage of the image width. */
const ICON_DIAMETER = 74;
/** Launchers show the central 72/108 of an adaptive icon, and only 66/108 is safe from masks. */
const ADAPTIVE_DIAMETER = 49;
const NOTIFICATION_DIAMETER = 92;
const SPLASH_DIAMETER = 66;

interface BlossomColors {
  petal: string;
  crease: string;
  stamen: string;
  center: string;
}

const FULL_COLOR: BlossomColors = {
  petal: '#C9705F',
  crease: '#B4553F',
  stamen: '#FFF6E4',
  center: '#F0CF98',
};
const WHITE_ON_BLACK: BlossomColors = {
  petal: 'white',
  crease: 'black',
  stamen: 'black',
  center: 'black',
};

function repeatPerPetal(shape: string): string {
  return PETAL_ANGLES.map((angle) => `<g transform="rotate(${angle})">${shape}</g>`).join('');
}

/** Returns the plum branch's largest blossom, upright and with creases between the petals. */
function drawBlossom(diameter: number, { petal, crease, stamen, center }: BlossomColors): string {
  return `<g transform="scale(${diameter / 2 / BLOSSOM_RADIUS})">
    ${repeatPerPetal(`<circle cy="-12" r="10.5" fill="${petal}"/>`)}
    ${repeatPerPetal(`<path d="M0 6L0.5 17.6H-0.5Z" fill="${crease}"/>`)}
    ${repeatPerPetal(`<path d="M0 0V-9" stroke="${stamen}" stroke-width="1.1"/>`)}
    ${repeatPerPetal(`<circle cy="-10" r="1.6" fill="${stamen}"/>`)}
    <circle r="3.6" fill="${center}"/>
  </g>`;
}

function drawBackground(color: string): string {
  return `<rect x="-50" y="-50" width="100" height="100" fill="${color}"/>`;
}

/** Android tints a themed icon by its alpha channel, so the stamens must be transparent. */
function drawMonochromeBlossom(diameter: number, color: string): string {
  return `<mask id="blossom">${drawBlossom(diameter, WHITE_ON_BLACK)}</mask>
    <g mask="url(#blossom)">${drawBackground(color)}</g>`;
}

function drawSplash(discColor: string): string {
  return `<circle r="50" fill="${discColor}"/>${drawBlossom(SPLASH_DIAMETER, FULL_COLOR)}`;
}

/** SVG content by file name, for a 100 × 100 view box centred on the origin. */
const IMAGES = {
  'icon.png': drawBackground(lightColors.surfaceTinted) + drawBlossom(ICON_DIAMETER, FULL_COLOR),
  // iOS supplies the background of the dark icon.
  'icon-dark.png': drawBlossom(ICON_DIAMETER, FULL_COLOR),
  'icon-tinted.png': drawBackground('black') + drawBlossom(ICON_DIAMETER, WHITE_ON_BLACK),
  'adaptive-foreground.png': drawBlossom(ADAPTIVE_DIAMETER, FULL_COLOR),
  'adaptive-monochrome.png': drawMonochromeBlossom(ADAPTIVE_DIAMETER, 'black'),
  'notification.png': drawMonochromeBlossom(NOTIFICATION_DIAMETER, 'white'),
  'splash-light.png': drawSplash(lightColors.surfaceTinted),
  'splash-dark.png': drawSplash(darkColors.surfaceTinted),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, content] of Object.entries(IMAGES)) {
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="-50 -50 100 100" display="block">${content}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${Object.keys(IMAGES).length} images to ${OUTPUT_DIRECTORY}`);
}

void generateIcons();
