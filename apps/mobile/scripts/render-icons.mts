// Renders the PNG files in apps/mobile/assets. Run: npx tsx apps/mobile/scripts/render-icons.mts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { swallowOutline, tracePerforation } from '../../../packages/contract/src/art/motifs';
import {
  createSvg,
  defineGradient,
  drawGroup,
  fillPath,
  strokePath,
  traceRect,
} from '../../../packages/contract/src/art/svg';

const wax = '#9A2F28';
const paper = '#FBF8F1';
const ink = '#1F2A3C';
const canvasSize = { width: 100, height: 100 };
const perforation = tracePerforation({ width: 54, height: 63 }, 9);

/** A postage stamp with a swallow, centred on the canvas. */
function drawStamp(scale: number, panelColor: string, swallowColor: string): string {
  const shadow = [0.6, 1.2, 1.8].map((y) =>
    drawGroup({ y }, fillPath(perforation, '#1E0805', 0.09)),
  );
  return drawGroup(
    { x: 50, y: 50, angle: -6, scale },
    drawGroup(
      { x: -27, y: -31.5 },
      ...shadow,
      fillPath(perforation, paper),
      fillPath(traceRect(6.5, 6.5, 41, 50), panelColor),
      strokePath(traceRect(6.5, 6.5, 41, 50), wax, 0.9),
    ),
    drawGroup({ x: 2.6, y: -2, angle: -24, scale: 0.7 }, fillPath(swallowOutline, swallowColor)),
  );
}

function drawSwallow(scale: number, color: string): string {
  return drawGroup({ x: 55, y: 44, angle: -24, scale }, fillPath(swallowOutline, color));
}

const background =
  defineGradient('wax', ['#B03D33', wax, '#82241F']) +
  fillPath(traceRect(0, 0, 100, 100), 'url(#wax)');
const roundedBackground = `<rect width="100" height="100" rx="20" fill="${wax}"/>`;

const icons = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', size: 1024, markup: background + drawStamp(1.12, paper, ink), isOpaque: true },
  // Android may mask everything outside the central 61% circle.
  { name: 'adaptive-icon', size: 1024, markup: drawStamp(0.72, paper, ink) },
  { name: 'splash-icon', size: 1024, markup: drawStamp(1.15, wax, paper) },
  { name: 'notification-icon', size: 96, markup: drawSwallow(1.75, '#FFFFFF') },
  { name: 'favicon', size: 96, markup: roundedBackground + drawSwallow(1.5, paper) },
];

for (const { name, size, markup, isOpaque } of icons) {
  const density = (72 * size) / canvasSize.width;
  const image = sharp(Buffer.from(createSvg(canvasSize, markup)), { density }).resize(size, size);
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
