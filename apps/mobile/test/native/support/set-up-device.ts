// Replaces what only a phone has. The app's own modules, the router and the server are real.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import './fail-on-console-error';
import { device, nativeModules, resetDevice } from './native-modules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'penpalletter' } },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

// Adds `resetStores`, which gives each launch the in-memory state of a new process.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  function create(createState) {
    if (!createState) return create;
    stores.push(zustand.create(createState));
    return stores.at(-1);
  }
  function resetStores() {
    for (const store of stores) store.setState(store.getInitialState(), true);
  }
  return { ...zustand, create, resetStores };
});

// Jest computes no layout, and a list shows no rows until it has measured itself and them.
const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });
View.prototype.measure.mockImplementation((onMeasure) => onMeasure(0, 0, phoneSize.width, 100));

Object.assign(globalThis.expo.modules, nativeModules);
globalThis.fetch = async (url, options) => {
  if (!device.hasNetwork) throw new TypeError('fetch failed');
  const response = await backend.fetch(url, options);
  // Parsed inside Jest's sandbox, where Node's own objects fail `instanceof Object`.
  response.json = async () => JSON.parse(await response.text());
  return response;
};

configure({ asyncUtilTimeout: 20_000 });

const defaultServices = { ...backend.server.services };

beforeEach(async () => {
  Object.assign(backend.server.services, defaultServices);
  resetDevice();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
