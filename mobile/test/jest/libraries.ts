// Libraries with native code, each set up for Jest as its own docs say. Our modules are never mocked.
import '@shopify/flash-list/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Lottie has no mock of its own, and sends commands to a native view that isn't there.
jest.mock('lottie-react-native', () => 'LottieView');

// budoux brings a whole DOM library for splitting HTML. The app splits only plain text.
jest.mock('linkedom', () => ({}));

// The preset makes this a jest.fn(), which would record every one of React's many thousands of calls.
performance.now = Date.now;
