import { parseHostInput } from './parseHostInput';

test.each([
  [' user@gpu.example:2222 ', { host: 'gpu.example', port: '2222', username: 'user' }],
  ['ssh -p 2222 user@gpu.example', { host: 'gpu.example', port: '2222', username: 'user' }],
  [
    'ssh root@192.0.2.7 -p 40022 -i ~/.ssh/id_ed25519',
    { host: '192.0.2.7', port: '40022', username: 'root' },
  ],
  [
    '$ ssh -A -L 8080:localhost:8080 -p22 -l ml gpu.example uptime',
    { host: 'gpu.example', port: '22', username: 'ml' },
  ],
  ['ssh://user@gpu.example:2222/', { host: 'gpu.example', port: '2222', username: 'user' }],
  ['user@corp.example@gpu.example', { host: 'gpu.example', username: 'user@corp.example' }],
  ['[::1]:22', { host: '::1', port: '22' }],
  ['2001:db8::22', { host: '2001:db8::22' }],
  ['gpu.example', { host: 'gpu.example' }],
])('parses %j', (text, expected) => {
  expect(parseHostInput(text)).toEqual(expected);
});
