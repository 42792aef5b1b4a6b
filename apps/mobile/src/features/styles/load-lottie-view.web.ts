import wasmAsset from '@lottiefiles/dotlottie-web/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import type LottieView from 'lottie-react-native';

/** Loads the browser's player on first use, with its WebAssembly module from our own server. */
export async function loadLottieView(): Promise<typeof LottieView> {
  const wasmUrl = Asset.fromModule(wasmAsset).uri;
  const [player] = await Promise.all([
    import('./browser-lottie-player'),
    // If `wasmUrl` fails inside the player, it falls back to a CDN. Failing here prevents that.
    WebAssembly.compileStreaming(fetch(wasmUrl)),
  ]);
  player.setWasmUrl(wasmUrl);
  return player.LottieView;
}
