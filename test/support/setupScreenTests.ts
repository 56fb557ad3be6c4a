import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// expo-router substitutes this mock, which lacks useReducedMotion and breaks reorderable lists.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./ModalStandIn'));

setUpTests();

// Fake time, since renderRouter installs fake timers: a slow machine does not consume it.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  AppState.currentState = 'active';
});
