import { useTranslation } from 'react-i18next';
import { Linking, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { htmlPage } from '../../exports/html.ts';
import { Section } from '../../ui/section.tsx';
import { space } from '../../ui/theme.ts';
import { useAttempt } from '../../ui/use-attempt.ts';

// A suggestion is one strip, 48 high. With scripts off, a page cannot tell us its own height.
const ROW_HEIGHT = 56;

/** The provider's terms ask for these as it drew them, and for a tap to lead straight to its results. */
export function SearchSuggestions({ suggestions }: { suggestions: string[] }) {
  const { t } = useTranslation();
  const { webViews } = useDevice();
  const attempt = useAttempt();
  const { width } = useWindowDimensions();
  if (suggestions.length === 0) return null;

  const title = t('research.suggestions');
  const html = htmlPage({
    title,
    direction: 'ltr',
    language: undefined,
    viewportWidth: Math.round(width - 2 * space.lg),
    css: `section { height: ${ROW_HEIGHT}px; padding: 1px; overflow: hidden; }`,
    body: suggestions.map((suggestion) => `<section>${suggestion}</section>`).join(''),
  });
  return (
    <Section title={title}>
      <View style={{ height: ROW_HEIGHT * suggestions.length }}>
        <webViews.StaticPage
          html={html}
          onLinkPress={(url) => attempt(() => Linking.openURL(url))}
        />
      </View>
    </Section>
  );
}
