import type { TFunction } from 'i18next';
import type { EnrichedMarkdownTextProps } from 'react-native-enriched-markdown';

type Labels = Pick<EnrichedMarkdownTextProps, 'selectionMenuConfig' | 'accessibilityLabels'>;

/** The native view's menus, and what it tells a screen reader. It fills in the braces itself. */
export function markdownLabels(t: TFunction): Labels {
  const bullet = t('markdown.bullet');
  const item = t('markdown.item', { number: '{n}' });
  const quote = t('markdown.quote');
  return {
    selectionMenuConfig: {
      copy: { label: t('common.copy') },
      // It would copy the rewritten source, not what the model wrote.
      copyAsMarkdown: { enabled: false },
    },
    accessibilityLabels: {
      list: {
        bulletPoint: bullet,
        nestedBulletPoint: bullet,
        orderedItem: item,
        nestedOrderedItem: item,
      },
      blockquote: { quote, nestedQuote: quote },
      table: { row: t('markdown.row', { number: '{n}', cells: '{content}' }) },
      math: { equation: t('markdown.formula', { formula: '{speech}' }) },
      codeBlock: { wrap: t('markdown.wrap'), unwrap: t('markdown.unwrap') },
      rotor: { headings: t('markdown.headings'), links: t('markdown.links') },
    },
  };
}
