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
import { space } from '../../ui/theme';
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

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -space.lg },
  samples: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  picture: { width: 142, height: 176 },
  sheet: { width: sheetWidth, transform: [{ rotate: '-2deg' }] },
  sampleText: { position: 'absolute', top: 44, left: 16, right: 16, fontSize: 9, lineHeight: 14 },
  envelope: { position: 'absolute', right: 0, bottom: space.sm, transform: [{ rotate: '4deg' }] },
});

function SampleView({ stationeryId, envelopeId, text }: StyleSample) {
  const stationeryName = getCatalogueName(stationeryStyles, stationeryId);
  const envelopeName = getCatalogueName(envelopeStyles, envelopeId);
  return (
    <View accessible role="img" aria-label={`${stationeryName} paper, ${envelopeName} envelope`}>
      <View style={styles.picture}>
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
      <Text variant="postmark" color="pencil" isCentered>
        {stationeryName}
      </Text>
    </View>
  );
}

/** Every premium paper and envelope, in a row that scrolls. */
export const StyleShowcase = memo(function StyleShowcase() {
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
        <SampleView key={sample.stationeryId} {...sample} />
      ))}
    </ScrollView>
  );
});
