import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { quietPhone } from './fakeAudio';
import { emptyDisk } from './fakeFileSystem';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-audio', () => require('./fakeAudio'));
jest.mock('react-native-audio-api', () => require('./fakeDecoder'));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return { randomUUID, digest: (...values) => subtle.digest(...values) };
});
jest.mock('expo-document-picker', () => require('./fakePicker'));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('expo-sharing', () => require('./fakeSharing'));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: ([languageTag]) => ({ languageTag }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, so the list is told the sizes of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(70),
  };
});

// A phone reports where an animation ended. Without that, Android's screens never fade in.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (id, node, { toValue }, onEnd) =>
    setTimeout(() => onEnd({ finished: true, value: toValue }), 16),
);

// Merely importing gluestack and the stack navigator causes these two.
const NOT_OURS = /^(SafeAreaView|InteractionManager) has been deprecated/;
const { warn } = console;
console.warn = (text, ...rest) => NOT_OURS.test(text) || warn(text, ...rest);

jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });

beforeEach(emptyDisk);
beforeEach(quietPhone);
