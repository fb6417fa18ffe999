import { findDownloadPath } from './links';

const ROOT = { url: 'http://127.0.0.1:2000/lab/files/', directory: '/data' };

test.each([
  ['files/a%20b/c%23.csv?_xsrf=1', '/data/a b/c#.csv'],
  ['files/%2e%2e/secret', null],
  ['files/%zz', null],
  ['api/contents/a', null],
])('maps %s to %s', (path, expectedPath) => {
  expect(findDownloadPath(`http://127.0.0.1:2000/lab/${path}`, ROOT)).toBe(expectedPath);
});
