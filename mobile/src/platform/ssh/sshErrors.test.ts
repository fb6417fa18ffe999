import { convertSocketError } from './sshErrors';

test.each([
  ['Unable to resolve host "gpu.example": No address associated with hostname', 'dnsFailure'],
  ['nodename nor servname provided, or not known', 'dnsFailure'],
  ['getaddrinfo ENOTFOUND gpu.example', 'dnsFailure'],
  [
    'failed to connect to /192.0.2.1 (port 22) from /:: (port 4) after 10000ms: isConnected failed: ECONNREFUSED (Connection refused)',
    'connectionRefused',
  ],
  ['Connection refused', 'connectionRefused'],
  ['failed to connect to /192.0.2.1 (port 22) from /:: (port 4) after 10000ms', 'timeout'],
  ['Attempt to connect to host timed out', 'timeout'],
  ['No route to host', 'hostUnreachable'],
])('converts "%s" to %s', (message, expectedCode) => {
  expect(convertSocketError(new Error(message)).code).toBe(expectedCode);
});
