import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type Ref,
} from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PageState {
  url: string;
  loading: boolean;
  canGoBack: boolean;
}

export interface BrowserControls {
  goBack: () => void;
}

export interface BrowserProps {
  ref: Ref<BrowserControls>;
  url: string;
  onChange: (page: PageState) => void;
  onFail: () => void;
}

export interface StaticPageProps {
  html: string;
  onLinkPress?: (url: string) => void;
}

/** Both views fill their parent, and neither gives a page any way to call the app. */
export interface Web {
  /** Loads http and https, and nothing else. */
  Browser: ComponentType<BrowserProps>;
  /** Shows HTML with scripts off, and never leaves it. */
  StaticPage: ComponentType<StaticPageProps>;
}

// The library hands an address outside this list to the phone's other apps, without asking us.
const ASK_ABOUT_EVERY_ADDRESS = ['*'];

const isWebAddress = (url: string) => /^https?:\/\//i.test(url);
const isEmptyFrame = (url: string) => url === 'about:blank' || url === 'about:srcdoc';

function Browser({ ref, url, onChange, onFail }: BrowserProps) {
  const view = useRef<WebView<object>>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useImperativeHandle(ref, () => ({ goBack: () => view.current?.goBack() }));

  useEffect(() => {
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      view.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  return (
    <WebView<object>
      ref={view}
      source={{ uri: url }}
      incognito
      originWhitelist={ASK_ABOUT_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={(next) => isWebAddress(next.url) || isEmptyFrame(next.url)}
      // Otherwise Android loads a link to a new window in a view that nobody sees or checks.
      setSupportMultipleWindows={false}
      // On Android the library gives any script the app's camera and microphone, unasked.
      javaScriptEnabled={Platform.OS === 'ios'}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      onNavigationStateChange={(page) => {
        setCanGoBack(page.canGoBack);
        if (isWebAddress(page.url)) onChange(page);
      }}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
    />
  );
}

function StaticPage({ html, onLinkPress }: StaticPageProps) {
  // The system ends a web view's process when memory is short, which leaves the view blank.
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts(restarts + 1);
  return (
    <WebView<object>
      key={restarts}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ASK_ABOUT_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={({ url }) => {
        if (isWebAddress(url)) onLinkPress?.(url);
        return isEmptyFrame(url);
      }}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.clear}
    />
  );
}

export const phoneWeb: Web = { Browser, StaticPage };

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
