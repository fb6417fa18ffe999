import fc from 'fast-check';

import { addProfile } from '../../../../test/fakes/createFakeRuntime';
import { syncDevices, SyncGroup } from '../../../../test/support/syncDevices';
import { sortSnippets } from '../snippets/snippetOrder';

// Its timer would never fire on the fake clock.
jest.mock('../yieldToEventLoop', () => ({ yieldToEventLoop: async () => {} }));

/** Each value that was written, with the time that its device gave it. */
let edits;
let createdIds;
let deletedIds;
let devices;

const listItems = ({ profiles, snippets }) => [
  ...profiles.store.getState(),
  ...sortSnippets(snippets.store.getState()),
];
const pickItem = ({ store }, value) => store.getState()[value % store.getState().length];
const getFieldValue = (item, field) =>
  field === 'order' ? [item.order, item.orderSuffix] : item[field];

async function runEdit(domain, value, field, edit) {
  const previous = pickItem(domain, value);
  if (!previous) return;
  await edit(previous.id);
  const item = domain.store.getState().find(({ id }) => id === previous.id);
  const fieldValue = getFieldValue(item, field);
  if (JSON.stringify(fieldValue) !== JSON.stringify(getFieldValue(previous, field)))
    edits.push({ id: item.id, field, fieldValue, time: item.updatedAt });
}

async function runDeletion(domain, value, deleteItem) {
  const item = pickItem(domain, value);
  if (!item) return;
  deletedIds.add(item.id);
  await deleteItem(item.id);
}

async function syncWithInterception({ store, sync }, method, intercept) {
  const original = store[method];
  store[method] = (input) => {
    store[method] = original;
    return intercept(() => original(input));
  };
  await sync.syncNow();
  store[method] = original;
}

const throwOutage = () => Promise.reject(new Error('Outage'));

const ACTIONS = {
  addProfile: async (device) => createdIds.push((await addProfile(device)).id),
  async addSnippet({ snippets }) {
    await snippets.saveSnippet({ title: 'new', command: 'ls', scope: 'global' });
    createdIds.push(snippets.store.getState().at(-1).id);
  },
  editName: ({ profiles }, value) =>
    runEdit(profiles, value, 'name', (id) => profiles.updateProfile(id, { name: `${value}` })),
  editPort: ({ profiles }, value) =>
    runEdit(profiles, value, 'port', (id) => profiles.updateProfile(id, { port: value + 1 })),
  editTitle: ({ snippets }, value) =>
    runEdit(snippets, value, 'title', (id) => snippets.updateSnippet(id, { title: `${value}` })),
  editCommand: ({ snippets }, value) =>
    runEdit(snippets, value, 'command', (id) =>
      snippets.updateSnippet(id, { command: `${value}` }),
    ),
  moveSnippet: ({ snippets }, value) =>
    runEdit(snippets, value, 'order', (id) => snippets.moveSnippet(id, value % 3)),
  deleteProfile: ({ profiles }, value) => runDeletion(profiles, value, profiles.deleteProfile),
  deleteSnippet: ({ snippets }, value) => runDeletion(snippets, value, snippets.deleteSnippet),
  sync: (device) => device.sync.syncNow(),
  failPull: (device) => syncWithInterception(device, 'pull', throwOutage),
  failPush: (device) => syncWithInterception(device, 'push', throwOutage),
  dropAcknowledgement: (device) =>
    syncWithInterception(device, 'push', (push) => push().then(throwOutage)),
  /** Another device syncs between this one's pull and its push. */
  racePush: (device) =>
    syncWithInterception(device, 'push', (push) =>
      devices[(devices.indexOf(device) + 1) % 3].sync.syncNow().then(push),
    ),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'sync', 'editName', 'editTitle'),
    deviceIndex: fc.nat(2),
    value: fc.nat(999),
    elapsedMs: fc.nat(3),
  }),
  { minLength: 30, maxLength: 50 },
);
const skewsArbitrary = fc.array(fc.constantFrom(0, 2, -2, 60_000, -86_400_000), {
  minLength: 3,
  maxLength: 3,
});

async function runSteps(steps, clockSkewsMs) {
  [edits, createdIds, deletedIds] = [[], [], new Set()];
  const group = new SyncGroup();
  devices = [await group.joinDevice(), await group.joinDevice(), await group.joinDevice()];
  for (const addItem of [ACTIONS.addProfile, ACTIONS.addSnippet])
    for (const device of devices) await addItem(device);
  await syncDevices(...devices, ...devices);
  let time = Date.now();
  for (const { action, deviceIndex, value, elapsedMs } of steps) {
    time += elapsedMs;
    jest.setSystemTime(time + clockSkewsMs[deviceIndex]);
    await ACTIONS[action](devices[deviceIndex], value);
  }
  await syncDevices(...devices, ...devices);
}

function checkProperty(check) {
  const property = fc.asyncProperty(stepsArbitrary, skewsArbitrary, async (steps, clockSkewsMs) => {
    await runSteps(steps, clockSkewsMs);
    check();
  });
  return fc.assert(property, { seed: 8, numRuns: 40 });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('three devices converge', () =>
  checkProperty(() => {
    const [contents, ...otherContents] = devices.map((device) => ({
      items: Object.fromEntries(
        listItems(device).map(({ syncMetadata, ...item }) => [item.id, item]),
      ),
      order: sortSnippets(device.snippets.store.getState()).map(({ id }) => id),
    }));
    expect(otherContents).toEqual([contents, contents]);
  }));

test('exactly the items that no device deleted remain', () =>
  checkProperty(() => {
    const ids = listItems(devices[0]).map(({ id }) => id);
    expect(ids.sort()).toEqual(createdIds.filter((id) => !deletedIds.has(id)).sort());
  }));

test('an edit is lost only to a later one of the same field', () =>
  checkProperty(() => {
    for (const { id, field } of edits.filter((edit) => !deletedIds.has(edit.id))) {
      const fieldEdits = edits.filter((edit) => edit.id === id && edit.field === field);
      const latestTime = Math.max(...fieldEdits.map(({ time }) => time));
      const latestValues = fieldEdits
        .filter(({ time }) => time === latestTime)
        .map(({ fieldValue }) => fieldValue);
      const item = listItems(devices[0]).find((candidate) => candidate.id === id);
      expect(latestValues).toContainEqual(getFieldValue(item, field));
    }
  }));
