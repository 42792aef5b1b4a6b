import {
  envelopeStyles,
  getCatalogueName,
  stationeryStyles,
  type EnvelopeId,
  type StationeryId,
} from '@penpal/contract';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space, useIsWideLayout } from '../../ui/theme';
import { scaleSize } from '../styles/artwork';
import { Envelope } from '../styles/envelope';
import { getInkStyle } from '../styles/stationery';
import { StationeryThumbnail } from '../styles/style-previews';

interface StyleSample {
  stationeryId: StationeryId;
  envelopeId: EnvelopeId;
  text: string;
}

const styleSamples: StyleSample[] = [
  {
    stationeryId: 'herbarium',
    envelopeId: 'wax-seal',
    text: 'The fern you told me to give up on has three new fronds.',
  },
  {
    stationeryId: 'midnight',
    envelopeId: 'night-mail',
    text: 'The house is asleep, so at last I can answer you properly.',
  },
  {
    stationeryId: 'sea-chart',
    envelopeId: 'marbled',
    text: 'The ferry is late again, which means you get a longer letter.',
  },
  {
    stationeryId: 'washi',
    envelopeId: 'origami',
    text: 'It snowed on the plum blossom today. I thought you should know.',
  },
  {
    stationeryId: 'typewriter',
    envelopeId: 'string-and-button',
    text: 'You asked for the whole story. Make some tea first.',
  },
  {
    stationeryId: 'laid-ivory',
    envelopeId: 'wax-seal',
    text: 'It is a year today since your first letter came.',
  },
];

const sheetWidth = 128;
const envelopeWidth = 100;
const pictureSize = { width: 142, height: 176 };
/** Fits the whole row in the content column, because a mouse cannot swipe. */
const wideLayoutScale = 0.7;

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -space.lg },
  samples: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  picture: { ...pictureSize, transformOrigin: 'top left' },
  sheet: { width: sheetWidth, transform: [{ rotate: '-2deg' }] },
  sampleText: { position: 'absolute', top: 44, left: 16, right: 16, fontSize: 9, lineHeight: 14 },
  envelope: { position: 'absolute', right: 0, bottom: space.sm, transform: [{ rotate: '4deg' }] },
});

function SampleView({ stationeryId, envelopeId, text, scale }: StyleSample & { scale: number }) {
  const stationeryName = getCatalogueName(stationeryStyles, stationeryId);
  const envelopeName = getCatalogueName(envelopeStyles, envelopeId);
  return (
    <View accessible role="img" aria-label={`${stationeryName} paper, ${envelopeName} envelope`}>
      <View style={scaleSize(pictureSize, pictureSize.width * scale)}>
        <View style={[styles.picture, { transform: [{ scale }] }]}>
          <View style={styles.sheet}>
            <StationeryThumbnail stationeryId={stationeryId} width={sheetWidth}>
              <Text allowFontScaling={false} style={[getInkStyle(stationeryId), styles.sampleText]}>
                {text}
              </Text>
            </StationeryThumbnail>
          </View>
          <View style={styles.envelope}>
            <Envelope envelopeId={envelopeId} width={envelopeWidth} />
          </View>
        </View>
      </View>
      <Text variant="postmark" maxFontSizeMultiplier={1.3} color="pencil" isCentered>
        {stationeryName}
      </Text>
    </View>
  );
}

/** Every premium paper and envelope, in a row that scrolls. */
export const StyleShowcase = memo(function StyleShowcase() {
  const scale = useIsWideLayout() ? wideLayoutScale : 1;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Premium styles"
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={styles.samples}
    >
      {styleSamples.map((sample) => (
        <SampleView key={sample.stationeryId} {...sample} scale={scale} />
      ))}
    </ScrollView>
  );
});
