import { z } from 'zod';

import { ConnectionError } from '../services/sessions/openConnection';
import { ToolError } from '../services/telemetry/engine/probe';
import { CodedError } from '../types/errors';
import { ERROR_TEXTS } from '../types/errorTexts';
import { createDiagnosticLogStore } from './diagnosticLogStore';

const SECRET = 'hunter2';
const hop = { id: 'hop', name: 'train-01', host: 'gpu.example', port: 22, username: 'ml' };
const timeoutError = new CodedError('timeout', 'Timed out');

let log;
const getEntries = () => log.store.getState();
const getOccurrenceCounts = () => getEntries().map(({ occurrenceCount }) => occurrenceCount);

function catchError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  log = createDiagnosticLogStore();
});
afterEach(() => jest.useRealTimers());

describe('error text', () => {
  test.each([
    ['a string', SECRET],
    ['an object', { code: SECRET, message: SECRET, toString: () => SECRET }],
    ['the name of an error', Object.assign(new Error(SECRET), { name: SECRET })],
    ['a JSON.parse error', catchError(() => JSON.parse(SECRET))],
    ['a zod error', z.strictObject({}).safeParse({ [SECRET]: 1 }).error],
    ["a tool's output", new ToolError('toolFailed', SECRET)],
    ["a server's reason", new ConnectionError(new CodedError('handshakeFailed', SECRET), hop)],
    [
      "a library's error with a logged code",
      Object.assign(new Error(SECRET), { code: 'dnsFailure' }),
    ],
  ])('is omitted for %s', (_name, error) => {
    log.logError('action', error);
    expect(getEntries()).toHaveLength(1);
    expect(JSON.stringify(getEntries())).not.toContain(SECRET);
  });

  test('is kept only for socket failures and unreadable records', () => {
    const loggedCodes = Object.keys(ERROR_TEXTS).filter((code) => {
      log.logError('action', new CodedError(code, SECRET));
      return JSON.stringify(getEntries().at(-1)).includes(SECRET);
    });
    expect(loggedCodes.sort()).toEqual([
      'connectionRefused',
      'dnsFailure',
      'hostUnreachable',
      'recordUnreadable',
    ]);
  });

  test('is replaced by the class of an error without a code', () => {
    log.logError('action', new TypeError(SECRET));
    expect(getEntries()[0].message).toBe('code=unknown class=TypeError');
  });
});

describe('a repeated error', () => {
  beforeEach(() => log.logError('monitor', timeoutError, { serverName: 'train-01' }));

  test('is counted in one entry', () => {
    log.logError('monitor', timeoutError, { serverName: 'train-01' });
    expect(getOccurrenceCounts()).toEqual([2]);
  });

  test('is a new entry on another server', () => {
    log.logError('monitor', timeoutError, { serverName: 'train-02' });
    expect(getOccurrenceCounts()).toEqual([1, 1]);
  });

  test('is a new entry after a connection step', () => {
    log.logStep('connected', hop, { serverName: 'train-01' });
    log.logError('monitor', timeoutError, { serverName: 'train-01' });
    expect(getOccurrenceCounts()).toEqual([1, 1, 1]);
  });

  test('is a new entry after 10 minutes', () => {
    jest.advanceTimersByTime(10 * 60_000 + 1);
    log.logError('monitor', timeoutError, { serverName: 'train-01' });
    expect(getOccurrenceCounts()).toEqual([1, 1]);
  });
});

test('drops the oldest entries above 500', () => {
  for (let port = 1; port <= 501; port += 1) log.logStep('connecting', { ...hop, port }, {});
  expect([getEntries().length, getEntries()[0].message]).toEqual([500, 'address=gpu.example:2']);
});

test('truncates a long message', () => {
  log.logError('connection', new CodedError('dnsFailure', 'x'.repeat(1000)));
  expect(getEntries()[0].message).toHaveLength(300);
});
