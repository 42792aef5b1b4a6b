import {
  createSvg,
  drawStationeryParts,
  linesPerTile,
  ornamentHeight,
  stationeryArt,
  type Size,
  type StationeryId,
} from '@penpal/contract';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius } from '../../ui/theme';
import { Artwork } from './artwork';
import { useMeasuredSize } from './use-measured-size';

const blankLines = Array.from({ length: linesPerTile }, () => '\u00A0').join('\n');

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radius.paper,
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
  lineProbe: { position: 'absolute', opacity: 0, userSelect: 'none' },
  // Without a height of its own, the probe's text would be measured against a short sheet's height.
  probeContainer: { position: 'absolute', width: 100, height: 4000 },
});

interface PartsProps extends Size {
  stationeryId: StationeryId;
  tileHeight: number;
}

/** Android backs each SVG with a bitmap, so a long sheet is a column of short tiles. */
function Parts({ stationeryId, width, height, tileHeight }: PartsProps) {
  const { tile, header, footer } = useMemo(
    () => drawStationeryParts(stationeryId, width, tileHeight / linesPerTile),
    [stationeryId, width, tileHeight],
  );
  function renderPart(markup: string, partHeight: number) {
    const size = { width: Math.ceil(width), height: Math.ceil(partHeight) };
    return <Artwork svg={createSvg(size, markup)} {...size} />;
  }
  return (
    <>
      {tile &&
        Array.from({ length: Math.ceil(height / tileHeight) }, (_, index) => (
          <View key={index} style={[styles.layer, { top: index * tileHeight }]}>
            {renderPart(tile, tileHeight)}
          </View>
        ))}
      {stationeryArt[stationeryId].frames?.map((frame) => (
        <View
          key={frame.inset}
          style={[
            styles.layer,
            { inset: frame.inset, borderWidth: frame.width, borderColor: frame.color },
          ]}
        />
      ))}
      {header && (
        <View style={[styles.layer, { top: 0 }]}>{renderPart(header, ornamentHeight)}</View>
      )}
      {footer && (
        <View style={[styles.layer, { bottom: 0 }]}>{renderPart(footer, ornamentHeight)}</View>
      )}
    </>
  );
}

/**
 * The art behind a sheet's text. The line height is measured on hidden text, because Android
 * scales text non-linearly and rounds each line to whole pixels.
 */
export const StationeryBackdrop = memo(function StationeryBackdrop({
  stationeryId,
}: {
  stationeryId: StationeryId;
}) {
  const [sheetSize, handleSheetLayout] = useMeasuredSize();
  const [probeSize, handleProbeLayout] = useMeasuredSize();
  return (
    <View aria-hidden style={styles.backdrop} onLayout={handleSheetLayout}>
      <View style={styles.probeContainer}>
        <Text variant="letter" style={styles.lineProbe} onLayout={handleProbeLayout}>
          {blankLines}
        </Text>
      </View>
      {sheetSize && probeSize && (
        <Parts stationeryId={stationeryId} {...sheetSize} tileHeight={probeSize.height} />
      )}
    </View>
  );
});
