import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

// These libraries need a native host. Each is replaced by the mock that it ships.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and a sheet warns when it finds no handle of one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The preset reports version 1000, which makes the drawer use an API that 0.86 has deprecated.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

// React Native loads its components on first use, and on a cold cache Jest then compiles them.
configure({ asyncUtilTimeout: 90_000 });

// The app talks to a real server, so its updates arrive outside act(). Tests await them with
// findBy and waitFor.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
