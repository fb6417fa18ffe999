import { screen } from '@testing-library/react-native';

import {
  addProfile,
  closeSessions,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { CodedError } from '../types/errors';

let runtime;

beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => closeSessions(runtime));

async function openLog() {
  await renderApp(runtime);
  for (const name of ['Settings', /^About/, 'Diagnostic log']) await pressControl(name);
}

test('explains an empty log', async () => {
  await openLog();
  expect(await screen.findByText('Nothing logged')).toBeOnTheScreen();
});

describe('a log with an error', () => {
  beforeEach(async () => {
    runtime.diagnosticLog.logError('sync', new CodedError('syncRefused', 'Status 403'));
    await openLog();
  });

  test('lists the error', async () => {
    expect(await screen.findByText('code=syncRefused')).toBeOnTheScreen();
  });

  test('is shared as one file on request', async () => {
    await pressControl('Share log');
    expect(runtime.adapters.textFiles.sharedFiles).toEqual([
      {
        name: 'tensorside-log.txt',
        text: expect.stringMatching(
          /^Tensorside 1\.0\.0 .*\n\S+Z error sync: Sync refused: code=syncRefused\n$/,
        ),
      },
    ]);
  });

  test('reports a failure to share', async () => {
    runtime.adapters.textFiles.shareTextFile = () => Promise.reject(new Error('No space'));
    await pressControl('Share log');
    expect(await screen.findByText('Something went wrong: No space')).toBeOnTheScreen();
  });

  test('is cleared after a confirmation', async () => {
    await pressControl('Clear');
    await screen.findByText('Clear the log?');
    await pressControl('Clear');
    expect(await screen.findByText('Nothing logged')).toBeOnTheScreen();
  });
});

test('logs the component that failed to render', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  runtime.adapters.HtmlView = function BrokenView() {
    throw new TypeError('Render failed');
  };
  await addProfile(runtime);
  await renderApp(runtime);
  for (const name of ['train-01, Not connected', 'Trust']) await pressControl(name);
  await screen.findByText('This screen stopped working');
  consoleSpy.mockRestore();
  expect(runtime.diagnosticLog.store.getState()).toContainEqual(
    expect.objectContaining({
      source: 'render',
      message: 'code=unknown class=TypeError operation=BrokenView',
    }),
  );
});

test('shows why a record is unreadable, from the storage error screen', async () => {
  const { storage } = runtime.adapters;
  await storage.setItem('snippets', '{');
  runtime = await createFakeRuntime({ storage });
  await renderApp(runtime);
  await pressControl('Diagnostic log');
  expect(await screen.findByText(/key=snippets cause=invalid JSON/)).toBeOnTheScreen();
});
