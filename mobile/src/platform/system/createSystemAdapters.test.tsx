import * as AppIntents from 'expo-app-intents';
import * as QuickActions from 'expo-quick-actions';
import { AppRegistry, Linking, Platform } from 'react-native';

import { createStatusSnapshot } from '../../services/status/createStatusSnapshot';
import { DEFAULT_PROFILE_FIELDS } from '../../types/profile';
import { createSystemAdapters } from './createSystemAdapters';

const mockWidget = {
  layout: '',
  updateSnapshot: jest.fn(),
  setConfigurationParameterEnum: jest.fn(),
};
jest.mock('expo-widgets', () => ({
  createWidget: (_name, layout) => Object.assign(mockWidget, { layout }),
}));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn(), addListener: jest.fn() }));
jest.mock('expo-app-intents', () => ({
  addAppIntentListener: jest.fn(),
  getPendingInvocationsAsync: jest.fn(async () => []),
  removePendingInvocationAsync: jest.fn(),
  setEntityCatalogAsync: jest.fn(),
}));

const SNAPSHOT = createStatusSnapshot(
  [{ ...DEFAULT_PROFILE_FIELDS, id: 'p1', name: 'train-01', host: 'gpu.example' }],
  {
    p1: {
      updatedAt: 1000,
      cpuPercent: 12,
      memoryPercent: 25,
      gpuPercents: [90, 0],
      freeGpuCount: 1,
    },
  },
);
const ACTIVITY = { title: '1 open session', text: '' };
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function createNativeModule() {
  const listeners = {};
  return {
    listeners,
    addListener: (name, listener) => void (listeners[name] = listener),
    isKeyboardAttached: () => true,
    takeLaunchLink: async () => 'tensorside://status?server=p1',
    startBackgroundActivity: jest.fn(),
    stopBackgroundActivity: jest.fn(),
  };
}

/** Runs the widget's source as its own runtime does: with @expo/ui as the only globals. */
function renderWidget(props, environment) {
  const toolkit = Platform.OS === 'ios' ? 'swift-ui' : 'jetpack-compose';
  const createNode = (_type, nodeProps) => nodeProps;
  const globals = {
    ...jest.requireActual(`@expo/ui/${toolkit}`),
    ...jest.requireActual(`@expo/ui/${toolkit}/modifiers`),
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
  };
  const layout = new Function('globals', `with (globals) return ${mockWidget.layout}`)(globals);
  return JSON.stringify(layout(props, environment));
}

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
let warn;
beforeEach(() => {
  jest.clearAllMocks();
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('without the native module', () => {
  it('offers no second window', () => {
    expect(createSystemAdapters(null).windowManager.canOpenWindow).toBe(false);
  });

  it('has no launch link', async () => {
    expect(await createSystemAdapters(null).appLinks.takeLaunchLink()).toBeNull();
  });

  it('ignores key bindings', () => {
    expect(() => createSystemAdapters(null).hardwareKeyboard.setKeyBindings([])).not.toThrow();
  });

  it('ignores background activity', async () => {
    const { backgroundService } = createSystemAdapters(null);
    await expect(backgroundService.setActivity(ACTIVITY)).resolves.toBeUndefined();
  });
});

it('reports the keyboard at once and at each change', () => {
  const nativeModule = createNativeModule();
  const listener = jest.fn();
  createSystemAdapters(nativeModule).hardwareKeyboard.onAttachmentChange(listener);
  nativeModule.listeners.onKeyboardChange({ isAttached: false });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('delivers a URL as a link', () => {
  const listener = jest.fn();
  createSystemAdapters(null).appLinks.onLink(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'link' });
  expect(listener.mock.calls).toEqual([['link']]);
});

it('delivers a quick action as a link', () => {
  const listener = jest.fn();
  createSystemAdapters(null).appLinks.onLink(listener);
  QuickActions.addListener.mock.lastCall[0]({ id: 'link' });
  expect(listener.mock.calls).toEqual([['link']]);
});

it('publishes quick actions whose ids are links', async () => {
  await createSystemAdapters(null).publishStatus(SNAPSHOT);
  expect(QuickActions.setItems.mock.calls).toMatchObject([
    [[{ id: 'tensorside://connect?server=p1' }, { id: 'tensorside://status?server=p1' }]],
  ]);
});

it('does not publish unchanged quick actions again', async () => {
  const { publishStatus } = createSystemAdapters(null);
  await publishStatus(SNAPSHOT);
  await publishStatus(SNAPSHOT);
  expect(QuickActions.setItems).toHaveBeenCalledTimes(1);
});

it('publishes to the other targets when the widget fails', async () => {
  mockWidget.updateSnapshot.mockImplementationOnce(() => {
    throw new Error('No app group');
  });
  await createSystemAdapters(null).publishStatus(SNAPSHOT);
  expect(warn.mock.calls).toEqual([[expect.stringContaining('feature=widget')]]);
  expect(QuickActions.setItems).toHaveBeenCalled();
});

it.each(['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'])(
  'renders a %s widget with its metric, time and link',
  async (widgetFamily) => {
    await createSystemAdapters(null).publishStatus(SNAPSHOT);
    const [props] = mockWidget.updateSnapshot.mock.lastCall;
    const tree = renderWidget(props, { widgetFamily, configuration: { server: 'p1' } });
    expect(tree).toContain('45%');
    expect(tree).toMatch(/"dateStyle":"relative"|As of /);
    expect(tree).toContain('tensorside://status?server=p1');
  },
);

it('renders a next step in a widget without servers', async () => {
  await createSystemAdapters(null).publishStatus({ servers: [] });
  expect(renderWidget({ servers: [] }, { configuration: {} })).toMatch(
    /(Open|server in) Tensorside/,
  );
});

if (Platform.OS === 'ios') {
  it('gives Siri the answer with each server', async () => {
    await createSystemAdapters(null).publishStatus(SNAPSHOT);
    expect(AppIntents.setEntityCatalogAsync.mock.lastCall).toMatchObject([
      'server',
      [
        {
          title: 'train-01',
          metadata: { updatedAt: '1000', summary: expect.stringContaining('CPU 12%') },
        },
      ],
    ]);
  });

  async function deliverQueuedIntent(createdAt) {
    AppIntents.getPendingInvocationsAsync.mockResolvedValueOnce([
      { id: 'a', params: { url: 'link' }, createdAt },
    ]);
    const listener = jest.fn();
    createSystemAdapters(null).appLinks.onLink(listener);
    await flushPromises();
    return listener.mock.calls;
  }

  it('delivers a queued App Intent', async () => {
    expect(await deliverQueuedIntent(Date.now())).toEqual([['link']]);
  });

  it('discards a stale App Intent', async () => {
    expect(await deliverQueuedIntent(0)).toEqual([]);
  });

  it.each([
    ['delivered', Date.now],
    ['stale', () => 0],
  ])('removes a %s App Intent from the queue', async (_name, getCreatedAt) => {
    await deliverQueuedIntent(getCreatedAt());
    expect(AppIntents.removePendingInvocationAsync.mock.calls).toEqual([['a']]);
  });
} else {
  it('keeps the headless task pending until the activity ends', async () => {
    const { backgroundService } = createSystemAdapters(createNativeModule());
    const onFinish = jest.fn();
    await backgroundService.setActivity(ACTIVITY);
    void registerTask.mock.lastCall[1]()().then(onFinish);
    await flushPromises();
    expect(onFinish).not.toHaveBeenCalled();

    await backgroundService.setActivity(null);
    await flushPromises();
    expect(onFinish).toHaveBeenCalled();
  });
}
