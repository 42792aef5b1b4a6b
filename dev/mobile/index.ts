import '@expo/metro-runtime';
import { registerApp } from '@penpal/mobile/src/root';

registerApp({});
