import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import Purchases from 'react-native-purchases';
import { lazyStore, lazyWeb } from './lazy-adapters.tsx';

jest.mock('react-native-purchases', () => ({ configure: jest.fn(), getAppUserID: () => 'user' }));
jest.mock('react-native-webview', () => ({ WebView: () => null }));

test('the store is set up once, even if two calls come while it is loading', async () => {
  const store = lazyStore('public-key');

  await Promise.all([store.connect('user'), store.connect('user')]);

  expect(Purchases.configure).toHaveBeenCalledTimes(1);
});

test('a view hands over its controls once it has loaded', async () => {
  const controls = createRef();

  await render(<lazyWeb.Browser ref={controls} url="https://example.org" />);

  await waitFor(() => expect(controls.current).toHaveProperty('goBack'));
});
