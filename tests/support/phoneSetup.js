// Native modules that the screens touch, mocked as their sources define them. expo-file-system
// brings its own in-memory mock; Skia and bundled assets run for real, on their Node adapters.

jest.mock('../../services/pixels/skia', () => require('../../services/pixels/skia.node'));
jest.mock('../../services/assets/readAsset', () => require('../../services/assets/readAsset.node'));

jest.mock('react-native-quick-crypto', () => require('node:crypto'));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    randomUUID: () => crypto.randomUUID(),
    getRandomBytes: (count) => new Uint8Array(crypto.randomBytes(count)),
  };
});

// expo-router/testing-library installs reanimated's mock, whose useAnimatedRef is not callable.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useAnimatedRef: () =>
    require('react').useState(() => {
      const ref = (value) => {
        ref.current = value;
      };
      return ref;
    })[0],
}));
