import streamProcess from 'process';
import { install } from 'react-native-quick-crypto';

import { defineBufferEncodingMethods } from './defineBufferEncodingMethods';
import './installPolyfills';

jest.mock('process', () => ({}));
jest.mock('react-native-quick-crypto', () => ({ install: jest.fn() }));
jest.mock('./defineBufferEncodingMethods');

test('extends Buffer only after quick-crypto has installed it', () => {
  expect(install.mock.invocationCallOrder[0]).toBeLessThan(
    defineBufferEncodingMethods.mock.invocationCallOrder[0],
  );
});

test('runs a stream tick as a microtask, with its arguments', async () => {
  const callback = jest.fn();
  streamProcess.nextTick(callback, 1, 2);
  await Promise.resolve();
  expect(callback).toHaveBeenCalledWith(1, 2);
});
