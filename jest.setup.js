import { setUpTests } from 'react-native-reanimated';
import { setFontScale } from './__tests__/support/window';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React Native's preset reports a font scale of 2.
setFontScale(1);
