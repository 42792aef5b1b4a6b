import { prefixSvgIds, type Size } from '@penpal/contract';
import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';

/**
 * Draws an SVG document. Each instance has its own ids, because a browser cannot paint with a
 * gradient whose first definition is on a hidden screen. Pass a whole `width` and `height`:
 * react-native-svg truncates them on phones.
 */
export const Artwork = memo(function Artwork({ svg, width, height }: Size & { svg: string }) {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <SvgXml
      xml={prefixSvgIds(svg, idPrefix)}
      width={width}
      height={height}
      preserveAspectRatio="none"
    />
  );
});

/** Scales `size` to `width`, in whole points. */
export function scaleSize(size: Size, width: number): Size {
  return { width: Math.floor(width), height: Math.round((size.height * width) / size.width) };
}
