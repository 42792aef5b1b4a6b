import LottieView from 'lottie-react-native';

export function loadLottieView(): Promise<typeof LottieView> {
  return Promise.resolve(LottieView);
}
