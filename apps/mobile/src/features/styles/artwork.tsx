import { prefixSvgIds, type Size } from '@penpal/contract';
import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';

/**
 * Draws an SVG document. Each instance has its own ids, because a browser cannot paint with a
 * gradient whose first definition is on a hidden screen.
 */
export const Artwork = memo(function Artwork({ svg, width, height }: Size & { svg: string }) {
  const idPrefix = useId().replace(/\W/g, '');
  return <SvgXml xml={prefixSvgIds(svg, idPrefix)} width={width} height={height} />;
});
