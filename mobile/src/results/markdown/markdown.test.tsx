import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CONFIG, newUser, tap } from '../../../test/app.tsx';
import { Providers } from '../../providers.tsx';
import { Markdown } from './markdown.tsx';

const SOURCES = ['tea', 'coffee', 'tea'].map((title, position) => ({
  index: position + 1,
  title,
  url: `https://${title}.example/`,
}));

async function show(answer) {
  const { device } = await newUser();
  await render(
    <Providers device={device} config={CONFIG}>
      {answer}
    </Providers>,
  );
}

test.each(SOURCES)('the mark $index opens its own source', async (source) => {
  const open = jest.fn();
  await show(<Markdown text="Tea [1][3], coffee [2]" citations={SOURCES} onCitationPress={open} />);

  await tap(String(source.index), 'link');

  expect(open).toHaveBeenCalledWith(source);
});

test("a link opens in the phone's browser", async () => {
  await show(<Markdown text="See [the guide](https://example.org/a)." />);

  await tap('the guide', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/a');
});

test('a streaming answer shows all that has come but half a formula', async () => {
  await show(<Markdown streaming text={'First.\n\nSo \\(\\frac{1}{'} />);

  expect(await screen.findByText('First. So')).toBeVisible();
});

test('an answer that ended inside a formula holds nothing back', async () => {
  await show(<Markdown text="So $$x + 12" />);

  expect(await screen.findByText(/x \+ 12/)).toBeVisible();
});
