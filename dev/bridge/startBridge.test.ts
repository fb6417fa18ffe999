import { once } from 'node:events';

import { WebSocket } from 'ws';

import { startBridge } from './startBridge';

const ORIGIN = 'http://127.0.0.1:1234';

let bridge;
beforeEach(async () => {
  bridge = await startBridge(ORIGIN);
});
afterEach(() => bridge.stop());

test('accepts the preview origin with the token', async () => {
  await expect(once(new WebSocket(bridge.url, { origin: ORIGIN }), 'open')).resolves.toEqual([]);
});

test('refuses another origin', async () => {
  await expect(
    once(new WebSocket(bridge.url, { origin: 'http://other.example' }), 'open'),
  ).rejects.toThrow('401');
});

test('refuses a wrong token', async () => {
  await expect(once(new WebSocket(`${bridge.url}0`, { origin: ORIGIN }), 'open')).rejects.toThrow(
    '401',
  );
});
