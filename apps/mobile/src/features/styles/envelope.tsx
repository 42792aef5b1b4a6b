import {
  addressArea,
  drawEnvelope,
  envelopeArt,
  envelopeSize,
  type EnvelopeId,
} from '@penpal/contract';
import { useMemo } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '../../ui/text';
import { fonts, paperShadow } from '../../ui/theme';
import { Artwork, scaleSize } from './artwork';
import { Postmark, type PostmarkDetails } from './postmark';

export interface EnvelopeProps {
  envelopeId: EnvelopeId;
  width: number;
  /** The name written on the envelope. */
  addressee?: string;
  postmark?: PostmarkDetails;
}

const maxAddresseeFontSize = 17;
/** The mean advance width of a Latin letter in a name, in em. */
const letterWidth = 0.54;

const styles = StyleSheet.create({
  envelope: { boxShadow: paperShadow, pointerEvents: 'none' },
  addressee: { position: 'absolute', fontFamily: fonts.letterItalic },
});

function getAddresseeLayout(addressee: string, scale: number): TextStyle {
  const fittingFontSize = addressArea.width / (addressee.length * letterWidth);
  return {
    left: addressArea.x * scale,
    top: addressArea.y * scale,
    width: addressArea.width * scale,
    lineHeight: addressArea.height * scale,
    fontSize: Math.min(maxAddresseeFontSize, fittingFontSize) * scale,
  };
}

/** A sealed envelope. Decorative: the control around it carries the accessible name. */
export function Envelope({ envelopeId, width, addressee, postmark }: EnvelopeProps) {
  const { paper, labelColor, ink } = envelopeArt[envelopeId];
  const svg = useMemo(() => drawEnvelope(envelopeId), [envelopeId]);
  const scale = width / envelopeSize.width;
  const size = scaleSize(envelopeSize, width);
  return (
    <View aria-hidden style={[styles.envelope, size, { backgroundColor: labelColor ?? paper }]}>
      <Artwork svg={svg} {...size} />
      {postmark && <Postmark {...postmark} color={ink} labelColor={labelColor} />}
      {addressee !== undefined && (
        <Text
          isCentered
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.addressee, getAddresseeLayout(addressee, scale), { color: ink }]}
        >
          {addressee}
        </Text>
      )}
    </View>
  );
}
