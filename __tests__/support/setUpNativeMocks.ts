import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

notifyManager.setNotifyFunction((notify) => act(notify));

// `renderRouter` enables fake timers, so this timeout does not depend on the machine's speed.
configure({ asyncUtilTimeout: 5000 });
