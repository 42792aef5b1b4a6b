import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  addressArea,
  drawEnvelope,
  drawStationery,
  envelopeArt,
  envelopeIds,
  formerMemberStampColor,
  getMonogram,
  getStampColor,
  prefixSvgIds,
  sideMarginRatio,
  stampColors,
  stampPaper,
  stationeryArt,
  stationeryIds,
} from '../src';

function getLuminance(channels) {
  const [red, green, blue] = [...channels].map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function parseColor(color) {
  return Buffer.from(color.slice(1), 'hex');
}

/** The lowest WCAG contrast ratio between `ink` and any of `backgrounds`. */
function getMinContrast(ink, backgrounds) {
  const inkLuminance = getLuminance(parseColor(ink));
  const ratios = backgrounds.map((background) => {
    const ratio = (inkLuminance + 0.05) / (getLuminance(parseColor(background)) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

/** The colours rendered in `area`. The blur averages hairlines and grid dots into the paper. */
async function listRenderedColors(svg, area) {
  const pixels = await sharp(Buffer.from(svg))
    .extract(area)
    .blur(1.5)
    .removeAlpha()
    .raw()
    .toBuffer();
  return [...new Set(pixels.toString('hex').match(/.{6}/g))].map((digits) => `#${digits}`);
}

describe.each([288, 720])('a sheet %i points wide', (width) => {
  test.each(stationeryIds)('%s has 4.5:1 for both inks in its whole text area', async (id) => {
    const { ink, faintInk, marginTop, marginBottom } = stationeryArt[id];
    const left = Math.round(width * sideMarginRatio);
    const svg = drawStationery(id, { width, height: marginTop + 500 + marginBottom });

    const colors = await listRenderedColors(svg, {
      left,
      top: marginTop,
      width: width - 2 * left,
      height: 500,
    });

    expect(getMinContrast(ink, colors)).toBeGreaterThanOrEqual(4.5);
    expect(getMinContrast(faintInk, colors)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([29, 43.5, 58])(
  'Feint Ruled has one rule for each line at lineHeight %d',
  async (lineHeight) => {
    const { marginTop } = stationeryArt['feint-ruled'];
    const height = 40 * lineHeight;
    const svg = drawStationery(
      'feint-ruled',
      { width: 300, height: marginTop + height },
      lineHeight,
    );

    const redByRow = await sharp(Buffer.from(svg))
      .extract({ left: 150, top: marginTop, width: 1, height })
      .extractChannel('red')
      .raw()
      .toBuffer();

    for (let lineIndex = 0; lineIndex < 40; lineIndex++) {
      const line = redByRow.subarray(lineIndex * lineHeight, (lineIndex + 1) * lineHeight);
      expect(line.indexOf(Math.min(...line)) / lineHeight).toBeCloseTo(0.8, 1);
    }
  },
);

test.each(envelopeIds)('%s has 4.5:1 for the addressee', async (id) => {
  const { x, y, width, height } = addressArea;

  const colors = await listRenderedColors(drawEnvelope(id), { left: x, top: y, width, height });

  expect(getMinContrast(envelopeArt[id].ink, colors)).toBeGreaterThanOrEqual(4.5);
});

test('prefixSvgIds renames ids together with their references', () => {
  expect(prefixSvgIds('<g id="foil"/><path fill="url(#foil)"/>', 'a1')).toBe(
    '<g id="a1foil"/><path fill="url(#a1foil)"/>',
  );
});

describe('the portrait stamp', () => {
  test.each([
    ['ada', 'A'],
    ['  "e\u0301mile"', 'É'],
    ['ßeta', 'ß'],
    ['ნინო', 'ნ'],
    ['美咲', '美'],
    ['क्षमा', 'क्ष'],
    ['\u200Fليلى', 'ل'],
    ['👩‍👩‍👧 family', '👩‍👩‍👧'],
    ['', null],
    [' ... ', null],
  ])('the monogram of %j is %j', (displayName, expectedMonogram) => {
    expect(getMonogram(displayName)).toBe(expectedMonogram);
  });

  test('the monogram has 4.5:1 on every stamp colour', () => {
    expect(
      getMinContrast(stampPaper, [...stampColors, formerMemberStampColor]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('member ids spread over every stamp colour', () => {
    const colors = Array.from({ length: 100 }, (_, index) => getStampColor(`member-${index}`));

    expect(new Set(colors)).toEqual(new Set(stampColors));
  });
});
