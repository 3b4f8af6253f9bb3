import { useEffect } from 'react';
import type { BrowserProps, StaticPageProps, Web } from '../../mobile/src/device/web.tsx';

/** Only names the page, so that the preview and its tests reach no other host. */
function Browser({ url, onChange }: BrowserProps) {
  useEffect(() => onChange({ url, loading: false, canGoBack: false }), [url, onChange]);
  return (
    <div dir="ltr" style={{ flex: 1, padding: 24, background: 'white', overflowWrap: 'anywhere' }}>
      A phone shows {url} here. The preview loads no pages.
    </div>
  );
}

/** Its links take no clicks, for the same reason. */
function StaticPage({ html }: StaticPageProps) {
  return (
    <iframe inert sandbox="" srcDoc={html} style={{ width: '100%', height: '100%', border: 0 }} />
  );
}

export const previewWeb: Web = { Browser, StaticPage };
