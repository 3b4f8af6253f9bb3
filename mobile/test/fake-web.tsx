import { useEffect, useImperativeHandle } from 'react';

/** Draws nothing. `browser` and `pages` hold the props of the views that are on screen. */
export function fakeWeb() {
  const views = { browsers: new Set(), pages: new Set() };
  const goBack = jest.fn();

  function useListed(list, props) {
    useEffect(() => {
      list.add(props);
      return () => list.delete(props);
    }, [list, props]);
  }

  return {
    goBack,
    browser: () => [...views.browsers].at(-1),
    pages: () => [...views.pages],
    Browser: function Browser({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ goBack }));
      useListed(views.browsers, props);
    },
    StaticPage: function StaticPage(props) {
      useListed(views.pages, props);
    },
  };
}
