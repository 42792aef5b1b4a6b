import { envelopeSize, type StationeryId } from '@penpal/contract';
import type LottieView from 'lottie-react-native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { paperShadow } from '../../ui/theme';
import { scaleSize } from './artwork';
import { createSealingLottie, sealingSize } from './create-sealing-lottie';
import { Envelope, type EnvelopeProps } from './envelope';
import { loadLottieView } from './load-lottie-view';

/** If loading or playback takes longer than this, the sealed envelope shows at once. */
const phaseTimeoutMs = 1500;
const fadeDurationMs = 250;

const styles = StyleSheet.create({
  envelope: { position: 'absolute', bottom: 0 },
  shadow: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    aspectRatio: envelopeSize.width / envelopeSize.height,
    boxShadow: paperShadow,
  },
});

/** Resolves to null if the member prefers reduced motion. */
async function loadPlayer() {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return null;
  return { LottieView: await loadLottieView() };
}

/** Plays once and ends on the sealed envelope. Without motion or a player, shows only that. */
export function SealingAnimation({
  stationeryId,
  ...envelopeProps
}: EnvelopeProps & { stationeryId: StationeryId }) {
  const { envelopeId, width } = envelopeProps;
  const [player, setPlayer] = useState<{ LottieView: typeof LottieView } | null>(null);
  const [isSealed, setIsSealed] = useState(false);
  const [envelopeOpacity] = useState(() => new Animated.Value(0));
  const source = useMemo(
    () => createSealingLottie(envelopeId, stationeryId),
    [envelopeId, stationeryId],
  );

  const showEnvelope = useCallback(() => {
    envelopeOpacity.setValue(1);
    setIsSealed(true);
  }, [envelopeOpacity]);

  function fadeInEnvelope() {
    Animated.timing(envelopeOpacity, {
      toValue: 1,
      duration: fadeDurationMs,
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => setIsSealed(true));
  }

  useEffect(() => {
    loadPlayer().then(
      (loadedPlayer) => (loadedPlayer ? setPlayer(loadedPlayer) : showEnvelope()),
      showEnvelope,
    );
  }, [showEnvelope]);

  useEffect(() => {
    const timer = setTimeout(showEnvelope, phaseTimeoutMs);
    return () => clearTimeout(timer);
  }, [showEnvelope, player]);

  const size = scaleSize(sealingSize, width);
  return (
    <View
      role="img"
      aria-label={isSealed ? 'A sealed envelope' : 'Sealing the envelope'}
      style={size}
    >
      {player && !isSealed && (
        <>
          <View style={styles.shadow} />
          <player.LottieView
            source={source}
            autoPlay
            loop={false}
            style={size}
            webStyle={size}
            onAnimationFinish={fadeInEnvelope}
            onAnimationFailure={showEnvelope}
          />
        </>
      )}
      <Animated.View style={[styles.envelope, { opacity: envelopeOpacity }]}>
        <Envelope {...envelopeProps} />
      </Animated.View>
    </View>
  );
}
