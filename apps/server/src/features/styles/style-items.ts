import {
  drawEnvelope,
  drawStationery,
  envelopeStyles,
  stationeryStyles,
  type StyleItem,
} from '@penpal/contract';

const stationeryAssetSize = { width: 420, height: 594 };

function getAssetUrl(styleId: string): string {
  return `/styles/${styleId}.svg`;
}

export function listStyles(): { items: StyleItem[] } {
  const styles = [
    ...stationeryStyles.map((style) => ({ ...style, kind: 'stationery' as const })),
    ...envelopeStyles.map((style) => ({ ...style, kind: 'envelope' as const })),
  ];
  return { items: styles.map((style) => ({ ...style, assetUrl: getAssetUrl(style.id) })) };
}

export function drawStyleAssets(): { url: string; svg: string }[] {
  return [
    ...stationeryStyles.map(({ id }) => ({
      url: getAssetUrl(id),
      svg: drawStationery(id, stationeryAssetSize),
    })),
    ...envelopeStyles.map(({ id }) => ({ url: getAssetUrl(id), svg: drawEnvelope(id) })),
  ];
}
