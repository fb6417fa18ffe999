import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import {
  addProfile,
  closeSessions,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { createHostReply } from '../../../test/fakes/FakeProbeServer';
import { FakeWebHost } from '../../../test/fakes/FakeWebHost';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { createForwardAdapters } from '../platform/forwards/createForwardAdapters';

const mockWebView = { goBack: jest.fn(), injectJavaScript: jest.fn(), props: {} };
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    mockWebView.props = props;
    ref.current = mockWebView;
    return null;
  },
}));
jest.mock('../platform/forwards/nativeTcpSockets', () => ({}));

const JUPYTER = { port: 8888, command: 'python /env/bin/jupyter-lab' };
const TIMEOUT = { timeout: 15_000 };

let runtime: FakeRuntime;
let host: FakeWebHost;
let profileId: string;

beforeEach(async () => {
  runtime = await createFakeRuntime();
  host = new FakeWebHost(runtime.adapters.sshTransport);
  host.setListeners([JUPYTER, { port: 29_500, command: 'python train.py' }]);
});
afterEach(() => act(async () => closeSessions(runtime)));

async function showTab(name: string, fields = {}) {
  profileId = (await addProfile(runtime, fields)).id;
  await renderApp(runtime);
  await pressControl('train-01, Not connected');
  await pressControl('Trust');
  await pressControl(name, 'tab');
}

async function showScannedTab(name: string, fields = {}) {
  await showTab(name, fields);
  const { ports } = runtime.sessions.getServices(profileId).web.discovery;
  await waitFor(() => expect(ports.store.getState().value).not.toBeNull(), TIMEOUT);
}

async function openJupyter() {
  await showScannedTab('Terminal');
  await pressControl('Open Jupyter :8888');
  return (await screen.findByTestId('browser')).props;
}

describe('Web services', () => {
  test('asks before it connects to an unidentified port', async () => {
    await showScannedTab('Web');
    await pressControl('Port 29500');
    await screen.findByText('Open port 29500?');
    expect(host.connectedPorts).toEqual([]);
  });

  test('dismisses the notice of a new service when its session closes', async () => {
    await showScannedTab('Web');
    host.setListeners([JUPYTER, { port: 6006, command: 'tensorboard' }]);
    await act(() => runtime.sessions.getServices(profileId).web.discovery.ports.refresh());
    await screen.findByText(/^TensorBoard started/);
    await act(() => closeSessions(runtime));
    expect(screen.queryByText(/^TensorBoard started/)).toBeNull();
  });

  test('leaves out the port of the app’s own remote forward', async () => {
    await showScannedTab('Web');
    const { forwards, web } = runtime.sessions.getServices(profileId);
    runtime.sessions.getSessions()[0].getConnection().listenRemote = () => new Promise(() => {});
    await act(async () => {
      forwards.startForward({
        id: 'forward',
        kind: 'remote',
        bindPort: 29_500,
        targetHost: 'localhost',
        targetPort: 80,
      });
      await web.discovery.ports.refresh();
    });
    expect(web.discovery.ports.store.getState().value.map(({ port }) => port)).toEqual([8888]);
  });

  test('pins a service', async () => {
    await showScannedTab('Web');
    await pressControl('Pin port 8888');
    await screen.findByRole('button', { name: 'Unpin port 8888' });
    expect(runtime.profiles.findProfile(profileId).pinnedServicePorts).toEqual([8888]);
  });

  test('lists pinned ports of a server that is not Linux', async () => {
    host.replies.host = createHostReply({ kernel: 'Darwin 25.0.0' });
    await showTab('Web', { pinnedServicePorts: [3000] });
    await screen.findByText('Finding services needs Linux', {}, TIMEOUT);
    expect(screen.getByRole('button', { name: 'Port 3000' })).toBeOnTheScreen();
  });
});

describe('browser', () => {
  test('opens Jupyter signed in, without showing its token', async () => {
    host.addJupyterRuntimeFile(8888, 'secret');
    const { url, onNavigationChange } = await openJupyter();
    await act(() => onNavigationChange({ url, canGoBack: false, canGoForward: false }));
    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/\?token=secret$/);
    expect(screen.getByText('localhost:8888/')).toBeOnTheScreen();
  });

  test('closes a foreign page that loaded without passing the filter', async () => {
    const { onNavigationChange } = await openJupyter();
    const url = 'https://example.com/login';
    await act(() => onNavigationChange({ url, canGoBack: true, canGoForward: false }));
    expect(screen.queryByTestId('browser', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps the page when it navigates to a generated file', async () => {
    const { url, onNavigationRequest } = await openJupyter();
    expect(await act(() => onNavigationRequest(`blob:${url}1`, true))).toBe(false);
  });

  test('covers the blank view until the first paint', async () => {
    const { onProgress } = await openJupyter();
    expect(screen.getByText('Waiting for the page')).toBeOnTheScreen();
    await act(() => onProgress(0.6));
    expect(screen.queryByText('Waiting for the page')).toBeNull();
  });

  test('passes its toolbar commands to the view', async () => {
    const { url, onNavigationChange } = await openJupyter();
    await act(() => onNavigationChange({ url, canGoBack: true, canGoForward: true }));
    for (const label of ['Previous page', 'Next page', 'Reload']) await pressControl(label);
    expect(runtime.adapters.browserCommands).toEqual(['goBack', 'goForward', 'reload']);
  });

  test('names a refused target when a retry fails', async () => {
    const { onError } = await openJupyter();
    host.setListeners([]);
    await act(() => onError('net::ERR_EMPTY_RESPONSE'));
    await pressControl('Try again');
    expect(await screen.findByText(/^The target refused the connection/)).toBeOnTheScreen();
  });

  test('unmounts its view when another page takes the shared cookie jar', async () => {
    await openJupyter();
    await act(() => runtime.web.store.setState({ activeRequestId: 'other' }));
    expect(screen.queryByTestId('browser')).toBeNull();
  });
});

describe('Port forwards', () => {
  async function addSocksForward(port: string) {
    await showTab('Ports');
    await pressControl('Add forward');
    await pressControl('SOCKS5', 'radio');
    await fillField('Port on this device', port);
    await pressControl('Save');
  }

  test('shows the open connections of a new forward', async () => {
    await addSocksForward('1080');
    await screen.findByText('Running · 0 connections');
    await act(() => void runtime.adapters.tcpSockets.acceptClient(1080));
    expect(screen.getByText('Running · 1 connection')).toBeOnTheScreen();
  });

  test('closes the listener of a stopped forward', async () => {
    await addSocksForward('1080');
    await pressControl('Stop SOCKS5 1080');
    await screen.findByText('Stopped');
    expect(runtime.adapters.tcpSockets.listeners.size).toBe(0);
  });

  test('names a port that is in use', async () => {
    runtime.adapters.tcpSockets.listeners.set(1080, () => {});
    await addSocksForward('1080');
    expect(await screen.findByText(/already in use on this device/)).toBeOnTheScreen();
  });

  test('rejects port 65536', async () => {
    await addSocksForward('65536');
    expect(await screen.findByText('Use a number from 1 to 65535')).toBeOnTheScreen();
  });
});

describe('NativeBrowserView', () => {
  const { BrowserView, hasSharedCookieJar } = createForwardAdapters();

  async function renderView(props = {}) {
    await render(<BrowserView url="http://127.0.0.1:20000/" {...props} />);
    return mockWebView.props;
  }

  test('is incognito', async () => {
    expect((await renderView()).incognito).toBe(true);
  });

  test('has no message bridge', async () => {
    const { onMessage, injectedJavaScript } = await renderView();
    expect([onMessage, injectedJavaScript]).toEqual([undefined, undefined]);
  });

  test('hands no URL to the OS', async () => {
    expect(await renderView()).toMatchObject({
      originWhitelist: ['*'],
      setSupportMultipleWindows: false,
    });
  });

  test('filters a request without isTopFrame as a top-frame one', async () => {
    const props = await renderView({ onNavigationRequest: (_url, isTopFrame) => !isTopFrame });
    expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
  });

  test('reports the end of the page process as an error', async () => {
    const onError = jest.fn();
    (await renderView({ onError })).onRenderProcessGone();
    expect(onError).toHaveBeenCalledWith(expect.stringContaining('free memory'));
  });

  test('reports a download', async () => {
    const onDownload = jest.fn();
    (await renderView({ onDownload })).onFileDownload({ nativeEvent: { downloadUrl: 'blob:1' } });
    expect(onDownload).toHaveBeenCalledWith('blob:1');
  });

  test('passes goBack to the web view', async () => {
    const ref = createRef();
    await renderView({ ref });
    ref.current.goBack();
    expect(mockWebView.goBack).toHaveBeenCalled();
  });

  test('shares its cookie jar only on Android', () => {
    expect(hasSharedCookieJar).toBe(Platform.OS === 'android');
  });
});
