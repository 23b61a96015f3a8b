import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// The native halves of these libraries do not exist under Jest. Both ship their own mock.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Real timers would let lists and navigators update between a test's actions.
jest.useFakeTimers();
setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// ReanimatedSwipeable logs this under Jest only.
const KNOWN_ERROR = 'Some of the callbacks in the gesture are worklets and some are not';

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined)
    .mockClear();
});

afterEach(() => {
  const errors = jest.mocked(console.error).mock.calls;
  expect(errors.filter(([message]) => !String(message).includes(KNOWN_ERROR))).toEqual([]);
});
