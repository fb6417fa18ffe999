import { screen } from '@testing-library/react-native';

import {
  addProfile,
  closeSessions,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';

let runtime: FakeRuntime;
beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => {
  closeSessions(runtime);
});

test('offers Add and Import without profiles', async () => {
  await renderApp(runtime);
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from ssh_config' })).toBeOnTheScreen();
});

test('filters a long list by the search text', async () => {
  for (const index of [1, 2, 3, 4, 5, 6]) await addProfile(runtime, { name: `node-${index}` });
  await renderApp(runtime);
  await fillField('Search servers', 'NODE-4');
  expect(screen.getAllByText(/^node-/)).toHaveLength(1);
});

test('deletes a profile after confirmation', async () => {
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('Actions for train-01');
  await pressControl('Delete');
  await screen.findByText('Delete train-01?');
  await pressControl('Delete');
  expect(await screen.findByText('Add your first server')).toBeOnTheScreen();
});

test('lists a duplicated profile', async () => {
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('Actions for train-01');
  await pressControl('Duplicate');
  expect(await screen.findByText('train-01 copy')).toBeOnTheScreen();
});

test('shows the server tabs after the host key is trusted', async () => {
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('train-01, Offline');
  await pressControl('Trust');
  expect(await screen.findByRole('tab', { name: 'Monitor' })).toBeOnTheScreen();
});
