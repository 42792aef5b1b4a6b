// One module, so that Metro puts both packages in one lazy chunk.
export { setWasmUrl } from '@lottiefiles/dotlottie-react';
export { default as LottieView } from 'lottie-react-native';
