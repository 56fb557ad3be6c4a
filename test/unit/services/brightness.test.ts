import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createBrightness } from '@/providers/services/brightness';

let mockLevel = 0;

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: jest.fn(async (level) => void (mockLevel = level)),
  restoreSystemBrightnessAsync: jest.fn(),
}));

async function runCalls(...methodNames: ('maximize' | 'restore')[]) {
  const brightness = createBrightness();
  methodNames.forEach((methodName) => brightness[methodName]());
  await flushPromises();
}

beforeEach(() => {
  mockLevel = 0.4;
  jest.clearAllMocks();
});

afterEach(() => jest.restoreAllMocks());

test('maximize sets full brightness', async () => {
  await runCalls('maximize');

  expect(mockLevel).toBe(1);
});

test('restore immediately after maximize returns iOS to the original level', async () => {
  await runCalls('maximize', 'restore');

  expect(mockLevel).toBe(0.4);
});

test('a repeated maximize keeps the original level for restore', async () => {
  await runCalls('maximize', 'maximize', 'restore');

  expect(mockLevel).toBe(0.4);
});

test('restore without maximize leaves the level alone', async () => {
  await runCalls('restore');

  expect(setBrightnessAsync).not.toHaveBeenCalled();
});

test('restore returns an Android window to the system brightness', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await runCalls('maximize', 'restore');

  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});
