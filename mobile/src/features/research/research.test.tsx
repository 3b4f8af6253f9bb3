import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { goBack, goTo, inTool, tap, type } from '../../../test/app.tsx';
import { deckOf } from '../../../test/sample-decks.ts';
import { reopenOffline, sharedMarkdown } from '../../../test/writing.ts';

const TEA = { index: 1, title: 'All about tea', url: 'https://example.org/tea' };
const COFFEE = { index: 2, title: 'coffee.example', url: 'https://redirect.example/a1' };
const REPORT = {
  text: '# Hot drinks\n\nTea [1], coffee [2], cocoa [9]',
  citations: [TEA, COFFEE],
  searchSuggestions: ['<a href="https://search.example/?q=tea">tea</a>'],
};

async function researching(depth = 'Standard', price = '6 credits') {
  const app = await inTool('/research');
  await type('Topic or question', 'Which drink?');
  await tap(depth, 'radio');
  await tap(`Start research · ${price}`);
  return { app, job: await app.nextJob() };
}

async function withReport() {
  const { app, job } = await researching();
  job.succeed(REPORT);
  await screen.findByText('Standard · 2 sources · 6 credits');
  return app;
}

async function browsing() {
  const { device } = await withReport();
  await tap('1', 'link');
  await waitFor(() => expect(device.webViews.browser()).toBeDefined());
  return device.webViews;
}

describe('researching', () => {
  test('Deep is sent at its own price', async () => {
    const { job } = await researching('Deep', '12 credits');

    expect(job.input).toEqual({ topic: 'Which drink?', depth: 'deep' });
  });

  test('the stage that is running is shown', async () => {
    const { job } = await researching();

    job.stage('reading');

    expect(await screen.findByText('Reading')).toBeOnTheScreen();
  });

  test('the topic is still there after a failure', async () => {
    const { job } = await researching();

    job.fail();

    await screen.findByText('6 credits refunded');
    expect(screen.getByDisplayValue('Which drink?')).toBeOnTheScreen();
  });
});

describe('the in-app browser', () => {
  test('tapping citation [1] opens its source in the in-app browser', async () => {
    const web = await browsing();

    expect(web.browser().url).toBe(TEA.url);
  });

  test('the address follows a redirect', async () => {
    const web = await browsing();

    await act(() => web.browser().onChange({ url: 'https://tea.example/green', loading: false }));

    expect(screen.getByText('https://tea.example/green')).toBeOnTheScreen();
  });

  test('the user can step back from a page that they went on to', async () => {
    const web = await browsing();
    await act(() => web.browser().onChange({ url: 'https://tea.example/green', canGoBack: true }));

    await tap('Previous page');

    expect(web.goBack).toHaveBeenCalled();
  });

  test('a page that failed can be loaded again', async () => {
    const web = await browsing();
    await act(() => web.browser().onFail());

    await tap('Retry');

    expect(web.browser().url).toBe(TEA.url);
  });
});

describe('a report', () => {
  test('a source behind a redirect is named by its own site', async () => {
    await withReport();

    expect(screen.getByRole('link', { name: /^Source 2/ })).toHaveTextContent('2coffee.example');
  });

  test('its search suggestions are shown as the provider drew them', async () => {
    const { device } = await withReport();

    await waitFor(() =>
      expect(device.webViews.pages()[0].html).toContain(REPORT.searchSuggestions[0]),
    );
  });

  test('a search suggestion leads straight to its results', async () => {
    const { device } = await withReport();

    await waitFor(() => device.webViews.pages()[0].onLinkPress('https://search.example/?q=tea'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://search.example/?q=tea');
  });

  test('Copy takes the sources along', async () => {
    await withReport();

    await tap('Copy');

    expect(setStringAsync.mock.lastCall[0]).toContain(`[1] All about tea: ${TEA.url}`);
  });

  test('from History it is exported offline, with its sources', async () => {
    const app = await withReport();
    await reopenOffline(app, /Hot drinks/);

    await fireEvent.press((await screen.findAllByRole('button', { name: 'Export' }))[0]);

    expect(await sharedMarkdown(app)).toContain(`1. [All about tea](${TEA.url})`);
  });
});

describe('making more of it', () => {
  test.each(['Make document', 'Make slides'])('%s takes it as the notes', async (action) => {
    await withReport();

    await tap(action);

    expect(await screen.findByDisplayValue('Hot drinks\nTea, coffee, cocoa')).toBeOnTheScreen();
  });

  test('notes that were typed there stay unless the user gives them up', async () => {
    const app = await withReport();
    await goTo('/document');
    await type('Topic or notes', 'My own notes');
    await goBack();
    app.device.dialogs.confirm.mockResolvedValue(false);

    await tap('Make document');
    await goTo('/document');

    expect(await screen.findByDisplayValue('My own notes')).toBeOnTheScreen();
  });

  /** Starts a job from the user's own notes, and comes back to the report while it runs. */
  async function earlierJob(app, route, button) {
    await goTo(route);
    await type('Topic or notes', 'My own notes');
    await tap(button);
    const job = await app.nextJob();
    await goBack();
    return job;
  }

  test('the form opens even while an earlier document is being written', async () => {
    await earlierJob(await withReport(), '/document', 'Write · 6 credits');

    await tap('Make document');

    expect(await screen.findByLabelText('Topic or notes')).toBeOnTheScreen();
  });

  test('Home tells of an earlier document that failed behind the form', async () => {
    const earlier = await earlierJob(await withReport(), '/document', 'Write · 6 credits');
    await tap('Make document');
    await screen.findByLabelText('Topic or notes');

    earlier.fail();
    await waitFor(() => expect(earlier.received).toBe(true));
    await goTo('/');

    expect(await screen.findByText("Document: Didn't finish")).toBeOnTheScreen();
  });

  test('an earlier outline does not take the place of the form', async () => {
    const earlier = await earlierJob(await withReport(), '/slides', 'Make outline · Free');
    await tap('Make slides');
    await screen.findByDisplayValue(/Hot drinks/);

    earlier.succeed(deckOf({ title: 'One' }, { title: 'Two' }, { title: 'Three' }));
    await waitFor(() => expect(earlier.received).toBe(true));

    expect(screen.getByDisplayValue(/Hot drinks/)).toBeOnTheScreen();
  });

  test('an earlier outline still becomes a deck of its own notes', async () => {
    const app = await withReport();
    const earlier = await earlierJob(app, '/slides', 'Make outline · Free');
    await tap('Make slides');
    await screen.findByDisplayValue(/Hot drinks/);
    await goBack();

    earlier.succeed(deckOf({ title: 'One' }, { title: 'Two' }, { title: 'Three' }));
    await goTo('/slides');
    await tap('Make deck · 8 credits');

    expect((await app.nextJob()).input.notes).toBe('My own notes');
  });
});
