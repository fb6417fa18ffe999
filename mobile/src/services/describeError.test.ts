import { CodedError, getErrorCode } from '../types/errors';
import { ERROR_OVERRIDES, ERROR_TEXTS } from '../types/errorTexts';
import { describeError } from './describeError';
import { ConnectionError } from './sessions/openConnection';
import { ToolError } from './telemetry/engine/probe';

const hop = { id: 'hop', name: 'bastion', host: '::1', port: 2222, username: 'ml' };
const timeoutError = new CodedError('timeout', 'Timed out');

test('treats the code of a library error as unknown', () => {
  expect(getErrorCode(Object.assign(new Error('Failed'), { code: 'EPIPE' }))).toBe('unknown');
});

test('shows the cause of an error without a code', () => {
  expect(describeError(new Error('Boom')).message).toBe('Something went wrong: Boom');
});

test("uses a feature's wording for a shared code", () => {
  expect(describeError(timeoutError, { feature: 'sync' }).message).toBe(
    'The sync server did not answer in time.',
  );
});

test('names the address of the hop that failed', () => {
  const { message } = describeError(new ConnectionError(timeoutError, hop), { profileId: 'hop' });
  expect(message).toMatch(/^\[::1\]:2222 did not answer/);
});

test('names a jump host that failed', () => {
  const { message } = describeError(new ConnectionError(timeoutError, hop), { profileId: 'other' });
  expect(message).toMatch(/^At jump host bastion: /);
});

test("returns a tool's output as the detail", () => {
  expect(describeError(new ToolError('toolFailed', 'No devices\n')).detail).toBe('No devices');
});

test('overrides only codes that exist', () => {
  const overriddenCodes = Object.values(ERROR_OVERRIDES).flatMap(Object.keys);
  expect(overriddenCodes.filter((code) => !(code in ERROR_TEXTS))).toEqual([]);
});
