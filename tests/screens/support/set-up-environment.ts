import { focusManager, notifyManager } from '@tanstack/react-query';
import initSqlJs from 'sql.js';
import { fakeCamera } from './fake-camera';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('expo-camera', () => jest.requireActual('./fake-camera'));

// React records a stack for every element, and jest-expo reads each frame's file. Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The default is setTimeout(…, 0), which the fake clock delays by 1 ms when it is called during a tick.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// sql.js loads its WebAssembly with real timers.
beforeAll(() => initSqlJs());

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 10, 0) });
  Object.assign(fakeCamera, { isGranted: true, isPresent: true });
  focusManager.setFocused(true);
});
