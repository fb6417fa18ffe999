import * as AppIntents from 'expo-app-intents';
import * as QuickActions from 'expo-quick-actions';
import { AppRegistry, AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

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

it('starts without the native module, and offers no second window', async () => {
  const { windowManager, hardwareKeyboard, backgroundService, appLinks } =
    createSystemAdapters(null);
  hardwareKeyboard.setKeyBindings([]);
  await backgroundService.setActivity(ACTIVITY);
  expect([windowManager.canOpenWindow, await appLinks.takeLaunchLink()]).toEqual([false, null]);
});

it('reports the keyboard at once and at each change', () => {
  const nativeModule = createNativeModule();
  const listener = jest.fn();
  createSystemAdapters(nativeModule).hardwareKeyboard.onAttachmentChange(listener);
  nativeModule.listeners.onKeyboardChange({ isAttached: false });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('delivers URLs and quick actions as links', () => {
  const listener = jest.fn();
  createSystemAdapters(null).appLinks.onLink(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'first' });
  QuickActions.addListener.mock.lastCall[0]({ id: 'second' });
  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});

it('publishes quick actions whose ids are links, and only when they change', async () => {
  const { publishStatus } = createSystemAdapters(null);
  await publishStatus(SNAPSHOT);
  await publishStatus(SNAPSHOT);
  expect(QuickActions.setItems.mock.calls).toMatchObject([
    [[{ id: 'tensorside://connect?server=p1' }, { id: 'tensorside://status?server=p1' }]],
  ]);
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
  'renders a %s widget with its figure, time and link',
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

  it('delivers a queued App Intent, and discards a stale one', async () => {
    AppIntents.getPendingInvocationsAsync.mockResolvedValueOnce([
      { id: 'a', params: { url: 'stale' }, createdAt: 0 },
      { id: 'b', params: { url: 'recent' }, createdAt: Date.now() },
    ]);
    const listener = jest.fn();
    createSystemAdapters(null).appLinks.onLink(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([['recent']]);
    expect(AppIntents.removePendingInvocationAsync.mock.calls).toEqual([['a'], ['b']]);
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

  it('asks for the notification permission from API level 33', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    AppState.currentState = 'active';
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    await createSystemAdapters(null).backgroundService.requestPermission();
    expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  });
}
