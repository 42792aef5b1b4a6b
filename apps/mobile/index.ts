import '@expo/metro-runtime';
import { registerApp } from './src/root';

registerApp({});
