import { getEditorLanguage } from './getEditorLanguage';

test.each([
  ['/a/7b.YML', '', 'yaml'],
  ['/a/config.json', '', 'json'],
  ['/a/train', '#!/usr/bin/env python3', 'python'],
  ['/a/.bashrc', '', 'shell'],
  ['/a/job.sbatch', '', 'shell'],
  ['/a/notes.txt', 'sh', null],
])('detects %s starting with %j as %s', (path, text, expectedLanguage) => {
  expect(getEditorLanguage(path, text)).toBe(expectedLanguage);
});
