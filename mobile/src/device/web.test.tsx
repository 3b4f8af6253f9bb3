import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { phoneWeb } from './web.tsx';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

/** Gives the props that the library's view is handed. */
async function viewOf(name, props) {
  const View = phoneWeb[name];
  await render(
    <View url="https://example.org/" html="<p>Tides</p>" onChange={jest.fn()} {...props} />,
  );
  return WebView.mock.lastCall[0];
}

describe.each(['Browser', 'StaticPage'])('%s', (name) => {
  test('has no bridge to the app', async () => {
    const bridges = Object.keys(await viewOf(name)).filter((prop) => /message|inject/i.test(prop));

    expect(bridges).toEqual([]);
  });

  test('lets the library hand no address to another app', async () => {
    expect((await viewOf(name)).originWhitelist).toEqual(['*']);
  });

  test.each(['file:///notes.db', 'javascript:alert(1)', 'intent://scan', 'tel:1', 'data:,a'])(
    'does not load %s',
    async (url) => {
      expect((await viewOf(name)).onShouldStartLoadWithRequest({ url })).toBe(false);
    },
  );
});

test.each(['http://example.org/', 'https://example.org/a'])('the browser loads %s', async (url) => {
  expect((await viewOf('Browser')).onShouldStartLoadWithRequest({ url })).toBe(true);
});

test('no page in the browser can use the camera or the microphone', async () => {
  const guard = Platform.select({
    ios: { mediaCapturePermissionGrantType: 'deny' },
    android: { javaScriptEnabled: false },
  });

  expect(await viewOf('Browser')).toMatchObject(guard);
});

test("the phone's back button goes to the previous page while there is one", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const view = await viewOf('Browser');
  view.ref.current = { goBack: jest.fn() };
  await act(() => view.onNavigationStateChange({ url: 'https://example.org/b', canGoBack: true }));
  const [, pressBack] = listen.mock.lastCall;

  pressBack();

  expect(view.ref.current.goBack).toHaveBeenCalled();
});

test('a static page runs no scripts', async () => {
  expect((await viewOf('StaticPage')).javaScriptEnabled).toBe(false);
});

test('a static page follows no link', async () => {
  const view = await viewOf('StaticPage');

  expect(view.onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
});

test('a static page passes a tapped link on', async () => {
  const onLinkPress = jest.fn();
  const view = await viewOf('StaticPage', { onLinkPress });

  view.onShouldStartLoadWithRequest({ url: 'https://example.org/' });

  expect(onLinkPress).toHaveBeenCalledWith('https://example.org/');
});
