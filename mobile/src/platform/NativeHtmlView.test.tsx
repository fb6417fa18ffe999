import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeHtmlView } from './NativeHtmlView';

const mockWebView = { props: null, postMessage: jest.fn(), requestFocus: jest.fn() };
jest.mock('react-native-webview', () => ({
  WebView(props) {
    mockWebView.props = props;
    props.ref.current = mockWebView;
    return null;
  },
}));

async function renderView() {
  const props = { ref: createRef(), onMessage: jest.fn(), onProcessTerminated: jest.fn() };
  await render(
    <NativeHtmlView html="<p>" accessibilityLabel="Page" backgroundColor="#000000" {...props} />,
  );
  return props;
}

test('blocks navigation without handing a URL to the OS', async () => {
  await renderView();
  const { originWhitelist, onShouldStartLoadWithRequest } = mockWebView.props;
  expect(originWhitelist).toEqual(['*']);
  expect(
    ['about:blank', 'https://example.com', 'tel:1'].map((url) =>
      onShouldStartLoadWithRequest({ url }),
    ),
  ).toEqual([true, false, false]);
});

test('carries messages in both directions', async () => {
  const { ref, onMessage } = await renderView();
  ref.current.postMessage('to page');
  mockWebView.props.onMessage({ nativeEvent: { data: 'to app' } });
  expect(mockWebView.postMessage).toHaveBeenCalledWith('to page');
  expect(onMessage).toHaveBeenCalledWith('to app');
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])('reports %s', async (name) => {
  const { onProcessTerminated } = await renderView();
  mockWebView.props[name]();
  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});

test('turns off font boosting, bounce and the iOS form bar', async () => {
  await renderView();
  expect(mockWebView.props).toMatchObject({
    textZoom: 100,
    bounces: false,
    hideKeyboardAccessoryView: true,
    keyboardDisplayRequiresUserAction: false,
  });
});
