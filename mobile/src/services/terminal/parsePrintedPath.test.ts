import { parsePrintedPath } from './parsePrintedPath';

test.each([
  ['/data/my run/a.pt', '/data/my run/a.pt'],
  ['~/runs.', '~/runs'],
  ['../..', '../..'],
  ['train.py:12:3:', 'train.py'],
  ['--config=configs/7b.yaml', 'configs/7b.yaml'],
  ['12600/20000', null],
  ['1.1e-4', null],
  ['s3://bucket/key', null],
  ['loss', null],
])('reads %s as %s', (text, expected) => {
  expect(parsePrintedPath(text)).toBe(expected);
});
