import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { PHONE, setWindowSize } from './windowSizes';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

notifyManager.setNotifyFunction((notify) => act(notify));

// `renderRouter` enables fake timers, so this timeout does not depend on the machine's speed.
configure({ asyncUtilTimeout: 5000 });

// React Native's mock of `TextInput` lacks this method.
beforeEach(() => {
  jest.requireActual('react-native').TextInput.prototype.setSelection = jest.fn();
});

beforeEach(() => setWindowSize(PHONE));
