import {
  drawPortraitStamp,
  formerMemberStampColor,
  getMonogram,
  getStampColor,
  stampBorder,
  stampPaper,
  stampSize,
  type MemberSummary,
} from '@penpal/contract';
import { Image, StyleSheet, View } from 'react-native';
import { serverUrl } from '../../api/server-url';
import { Text } from '../../ui/text';
import { fonts } from '../../ui/theme';
import { Artwork, scaleSize } from './artwork';

interface StampProps {
  /** `photoUrl` is a path on the server, or the URI of a photo that is not uploaded yet. */
  member: Pick<MemberSummary, 'id' | 'displayName' | 'photoUrl' | 'isFormer'>;
  width: number;
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', justifyContent: 'center', overflow: 'hidden' },
  monogram: { fontFamily: fonts.heading, color: stampPaper, userSelect: 'none' },
});

/** A member's portrait. Decorative: their name always stands beside it. */
export function Stamp({ member, width }: StampProps) {
  const { photoUrl, isFormer } = member;
  const scale = width / stampSize.width;
  const size = scaleSize(stampSize, width);
  const monogram = isFormer ? null : getMonogram(member.displayName);
  const color = isFormer ? formerMemberStampColor : getStampColor(member.id);
  return (
    <View aria-hidden style={size}>
      <Artwork svg={drawPortraitStamp(color, monogram === null)} {...size} />
      <View style={[styles.picture, { inset: stampBorder * scale }]}>
        <Text
          isCentered
          allowFontScaling={false}
          style={[styles.monogram, { fontSize: 22 * scale, lineHeight: 36 * scale }]}
        >
          {monogram}
        </Text>
        {/* The monogram stays underneath, and shows until the photo has loaded. */}
        {photoUrl && (
          <Image
            source={{ uri: photoUrl.startsWith('/') ? serverUrl + photoUrl : photoUrl }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}
