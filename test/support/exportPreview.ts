import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { test } from '@playwright/test';

import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

test('export the preview', () => {
  test.setTimeout(600_000);
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(__dirname, '../../dev/preview'),
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
});
