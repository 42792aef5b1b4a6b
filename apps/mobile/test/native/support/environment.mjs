import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

let backendModule;

/** Gives each test file a real server on its own PostgreSQL database. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    backendModule ??= await tsImport('./backend.mts', import.meta.url);
    this.backend = await backendModule.startBackend();
    this.global.backend = this.backend;
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.backend.server.url;
  }

  async teardown() {
    await this.backend?.stop();
    await super.teardown();
  }
}
