import { envelopeIds, stationeryIds } from '@penpal/contract';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Envelope } from '../../src/features/styles/envelope';
import { SealingAnimation } from '../../src/features/styles/sealing-animation';
import { Stationery } from '../../src/features/styles/stationery';
import { Text } from '../../src/ui/text';

/** 16 lines of 29 points. */
const tileHeight = 464;

function listNativeViews(type) {
  return screen.UNSAFE_root.findAll((node) => node.type === type);
}

function createSheet(stationeryId, text = 'Dear Ada,') {
  return (
    <Stationery stationeryId={stationeryId}>
      <Text>{text}</Text>
    </Stationery>
  );
}

async function renderSheet(stationeryId, height) {
  await renderAsync(createSheet(stationeryId));
  const reportLayout = (type, layout) =>
    fireEvent(
      listNativeViews(type).find((view) => view.props.onLayout),
      'layout',
      { nativeEvent: { layout } },
    );
  reportLayout('View', { width: 358, height });
  reportLayout('Text', { width: 4, height: tileHeight });
}

// react-native-svg logs markup that it cannot parse, and skips it.
let errorSpy, warnSpy;
beforeEach(() => {
  errorSpy = jest.spyOn(console, 'error').mockClear();
  warnSpy = jest.spyOn(console, 'warn').mockClear();
});

function expectArtWithoutWarnings() {
  expect(listNativeViews('RNSVGPath').length).toBeGreaterThan(0);
  expect([...errorSpy.mock.calls, ...warnSpy.mock.calls]).toEqual([]);
}

test.each(stationeryIds)('react-native-svg accepts the stationery %s', async (id) => {
  await renderSheet(id, 400);

  expectArtWithoutWarnings();
});

test.each(envelopeIds)('react-native-svg accepts the envelope %s', async (id) => {
  const postmark = { country: 'PT', sentAt: '2027-01-08T12:00:00Z' };

  await renderAsync(<Envelope envelopeId={id} width={320} addressee="Ada" postmark={postmark} />);

  expectArtWithoutWarnings();
});

test('a long sheet has no SVG taller than one tile', async () => {
  await renderSheet('feint-ruled', 6000);

  const heights = listNativeViews('RNSVGSvgView')
    .concat(listNativeViews('RNSVGSvgViewAndroid'))
    .map((view) => view.props.bbHeight);

  expect(heights.filter((height) => height >= tileHeight)).toEqual(Array(13).fill(tileHeight));
});

test('a change of text does not redraw the stationery', async () => {
  await renderSheet('herbarium', 400);
  const initialProps = listNativeViews('RNSVGPath')[0].props;

  await screen.rerenderAsync(createSheet('herbarium', 'Dear Ada, it snowed.'));

  expect(listNativeViews('RNSVGPath')[0].props).toBe(initialProps);
});

test('the native Lottie view gets an animation of at most one second', async () => {
  await renderAsync(<SealingAnimation envelopeId="kraft" stationeryId="cotton" width={320} />);

  const [lottieView] = listNativeViews('LottieAnimationView');

  const { op: frameCount, fr: framesPerSecond } = JSON.parse(lottieView.props.sourceJson);
  expect(frameCount / framesPerSecond).toBeLessThanOrEqual(1);
});
