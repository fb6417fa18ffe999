import { createFakeRuntime } from '../../../test/fakes/createFakeRuntime';
import { CodedError } from '../types/errors';

let runtime;

const getEntries = ({ diagnosticLog }) => diagnosticLog.store.getState();
const showFailure = () => runtime.notices.showError(new CodedError('diskFull', 'Write failed'));

async function relaunchApp() {
  await jest.advanceTimersByTimeAsync(100);
  return createFakeRuntime({ storage: runtime.adapters.storage });
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
});
afterEach(() => jest.useRealTimers());

test('keeps the failure of a notice for the next launch', async () => {
  showFailure();
  expect(getEntries(await relaunchApp())).toMatchObject([{ message: 'code=diskFull' }]);
});

test('keeps a cleared log empty at the next launch', async () => {
  showFailure();
  runtime.diagnosticLog.clearEntries();
  expect(getEntries(await relaunchApp())).toEqual([]);
});

test('does not loop when the log itself cannot be written', async () => {
  const maxFailureCount = 100;
  const setItem = jest.fn(async () => {
    if (setItem.mock.calls.length < maxFailureCount) throw new Error('Disk is full');
  });
  runtime.adapters.storage.setItem = setItem;
  showFailure();
  await jest.advanceTimersByTimeAsync(1000);
  expect(setItem.mock.calls.length).toBeLessThan(5);
});
