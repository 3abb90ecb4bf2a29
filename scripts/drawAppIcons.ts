import path from 'node:path';

import sharp from 'sharp';

import { seasonColors, themes } from '../src/shared/constants/theme';
import { buildRingPath, getRingRadius } from '../src/shared/utils/ringPath';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const RING_RADII = [20, 45, 71, 97];
const RING_WIDTH = 7.5;
/** One visit on each ring, as on a tree's page. */
const VISIT_DOTS = [
  { ringIndex: 1, angleRad: 2.5, color: seasonColors.spring },
  { ringIndex: 2, angleRad: 0.7, color: themes.dark.colors.success },
  { ringIndex: 3, angleRad: -0.85, color: themes.dark.colors.accent },
];

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The mark's diameter as a fraction of the image's side. */
  markFraction: number;
  color: string;
  background?: string;
  isMonochrome?: boolean;
}

const { light, dark } = themes;
const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markFraction: 0.68,
    color: light.colors.background,
    background: light.colors.primary,
  },
  // Android's launcher masks may cut everything outside the central 61%.
  {
    fileName: 'android-icon-foreground.png',
    sizePx: 1024,
    markFraction: 0.48,
    color: light.colors.background,
  },
  {
    fileName: 'android-icon-monochrome.png',
    sizePx: 1024,
    markFraction: 0.48,
    color: light.colors.onPhoto,
    isMonochrome: true,
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    markFraction: 0.86,
    color: light.colors.onPhoto,
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', sizePx: 512, markFraction: 0.88, color: light.colors.primary },
  { fileName: 'splash-icon-dark.png', sizePx: 512, markFraction: 0.88, color: dark.colors.primary },
];

function buildIconSvg({ sizePx, markFraction, color, background, isMonochrome }: IconSpec): string {
  const side = 200 / markFraction;
  const square = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  const rings = RING_RADII.map((radius, index) => `<path d="${buildRingPath(radius, index)}"/>`);
  const dots = VISIT_DOTS.map(({ ringIndex, angleRad, color: dotColor }) => {
    const radius = getRingRadius(RING_RADII[ringIndex] ?? 0, ringIndex, angleRad);
    const center = `cx="${radius * Math.cos(angleRad)}" cy="${radius * Math.sin(angleRad)}"`;
    return {
      gap: `<circle ${center} r="16"/>`,
      dot: `<circle ${center} r="11" fill="${isMonochrome ? color : dotColor}"/>`,
    };
  });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">
      <mask id="gaps"><rect ${square} fill="white"/>${dots.map(({ gap }) => gap).join('')}</mask>
      <rect ${square} fill="${background ?? 'none'}"/>
      <g mask="url(#gaps)" fill="none" stroke="${color}" stroke-width="${RING_WIDTH}">${rings.join('')}</g>
      ${dots.map(({ dot }) => dot).join('')}
    </svg>`;
}

async function drawAppIcons(): Promise<void> {
  for (const icon of ICONS) {
    const image = sharp(Buffer.from(buildIconSvg(icon).trim()));
    // The App Store refuses an icon with an alpha channel.
    const outputImage = icon.background === undefined ? image : image.removeAlpha();
    await outputImage
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
  }
}

void drawAppIcons();
