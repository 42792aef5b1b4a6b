import {
  drawStationery,
  sideMarginRatio,
  stationeryArt,
  type Size,
  type StationeryId,
} from '@penpal/contract';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MemberText } from '../../ui/member-text';
import { paperShadow, typography } from '../../ui/theme';
import { Artwork, scaleSize } from './artwork';
import { getInkStyle } from './stationery';

const thumbnailSheetSize = { width: 290, height: 350 };
const previewSheetSize = { width: 420, height: 310 };
const { lineHeight } = typography.letter;

interface StationeryThumbnailProps {
  stationeryId: StationeryId;
  width: number;
  /** The size of the sheet before it is scaled to `width`. */
  sheetSize?: Size;
  children?: ReactNode;
}

export function StationeryThumbnail({
  stationeryId,
  width,
  sheetSize = thumbnailSheetSize,
  children,
}: StationeryThumbnailProps) {
  const svg = useMemo(() => drawStationery(stationeryId, sheetSize), [stationeryId, sheetSize]);
  const size = scaleSize(sheetSize, width);
  return (
    <View
      aria-hidden
      style={[size, { backgroundColor: stationeryArt[stationeryId].paper, boxShadow: paperShadow }]}
    >
      <Artwork svg={svg} {...size} />
      {children}
    </View>
  );
}

/** The first lines of `text` on a sheet whose size is the same for every stationery. */
export function StationeryPreview({
  stationeryId,
  width,
  text,
}: {
  stationeryId: StationeryId;
  width: number;
  text: string;
}) {
  const { marginTop, marginBottom } = stationeryArt[stationeryId];
  const inkStyle = getInkStyle(stationeryId);
  const scale = width / previewSheetSize.width;
  const sideMargin = width * sideMarginRatio;
  return (
    <StationeryThumbnail stationeryId={stationeryId} width={width} sheetSize={previewSheetSize}>
      <View
        style={{
          position: 'absolute',
          top: marginTop * scale,
          left: sideMargin,
          right: sideMargin,
        }}
      >
        <MemberText
          text={text}
          allowFontScaling={false}
          numberOfLines={Math.floor(
            (previewSheetSize.height - marginTop - marginBottom) / lineHeight,
          )}
          style={[
            inkStyle,
            { fontSize: inkStyle.fontSize * scale, lineHeight: lineHeight * scale },
          ]}
        />
      </View>
    </StationeryThumbnail>
  );
}
