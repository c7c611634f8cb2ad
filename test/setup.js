// Each test gets a new `device`. It outlives restarts of the app, as a phone does.
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { createClipboard } from './fakes/clipboard';
import { createDisk } from './fakes/disk';
import { createIap } from './fakes/iap';

fc.configureGlobal({ seed: 20270106 });

const { OS } = Platform;

beforeEach(() => {
  globalThis.device = {
    os: OS,
    isExpoGo: false,
    disk: createDisk(),
    clipboard: createClipboard(),
    iap: createIap(OS),
    haptics: jest.fn(async () => {}),
    openURL: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    print: jest.fn(async () => {}),
    files: new Map(),
  };
});

jest.mock('@react-native-async-storage/async-storage', () => globalThis.device.disk.connect());
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => globalThis.device.isExpoGo,
}));
jest.mock('expo-clipboard', () => globalThis.device.clipboard);
jest.mock('expo-iap', () => globalThis.device.iap.module);
jest.mock('expo-linking', () => ({ openURL: globalThis.device.openURL }));
jest.mock('expo-sharing', () => ({ shareAsync: globalThis.device.share }));
jest.mock('expo-print', () => ({ printAsync: globalThis.device.print }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: globalThis.device.haptics,
  notificationAsync: globalThis.device.haptics,
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    this.uri = `${folder}/${name}`;
    this.create = () => globalThis.device.files.set(this.uri, null);
    this.write = (content, { encoding }) =>
      globalThis.device.files.set(this.uri, { content, encoding });
  },
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.test' } } }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('react-native-safe-area-context', () => jest.requireActual('./fakes/safeArea'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./fakes/Modal'));
