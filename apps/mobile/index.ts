import '@expo/metro-runtime';
import { createPlatformServices } from './src/adapters/platform-services';
import { registerApp } from './src/root';

registerApp(createPlatformServices());
