import type { Citation } from '@multitool/contract';
import { isSafeLink } from '@multitool/contract/markdown';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, useWindowDimensions } from 'react-native';
import { EnrichedMarkdownText } from 'react-native-enriched-markdown';
import { useDirection } from '../../ui/direction.ts';
import { useTheme } from '../../ui/theme.ts';
import { useAttempt } from '../../ui/use-attempt.ts';
import { markdownLabels } from './markdown-labels.ts';
import { markdownStyle } from './markdown-style.ts';
import { citationLink, nativeMarkdown } from './native-markdown.ts';
import { settledLength, tidyUnfinished } from './unfinished.ts';

interface MarkdownProps {
  text: string;
  /** Whether more of the text is still to come. */
  streaming?: boolean;
  citations?: readonly Citation[];
  onCitationPress?: (citation: Citation) => void;
}

function useNativeMarkdown(text: string, citations: MarkdownProps['citations']): string {
  const { fontScale } = useWindowDimensions();
  const interfaceDirection = useDirection();
  const [{ textDirection }] = useLocales();
  const gridDirection = Platform.OS === 'android' && textDirection === 'rtl' ? 'rtl' : 'ltr';
  return useMemo(
    () => nativeMarkdown(text, { citations, interfaceDirection, gridDirection, fontScale }),
    [text, citations, interfaceDirection, gridDirection, fontScale],
  );
}

/** A model's answer, drawn natively and selectable. */
export function Markdown({ text, streaming = false, citations, onCitationPress }: MarkdownProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const attempt = useAttempt();

  const style = useMemo(() => markdownStyle(colors), [colors]);
  const labels = useMemo(() => markdownLabels(t), [t]);
  // Apart, so that each new word costs a paragraph's work and not the whole answer's.
  const cut = streaming ? settledLength(text) : text.length;
  const settled = useNativeMarkdown(text.slice(0, cut), citations);
  const arriving = useNativeMarkdown(tidyUnfinished(text.slice(cut)), citations);

  function open({ url }: { url: string }) {
    const citation = citations?.find((source) => citationLink(source) === url);
    if (citation) onCitationPress?.(citation);
    else if (isSafeLink(url)) attempt(() => Linking.openURL(url));
  }

  return (
    <EnrichedMarkdownText
      {...labels}
      flavor="github"
      markdown={[settled, arriving].filter(Boolean).join('\n\n')}
      markdownStyle={style}
      streamingAnimation={streaming}
      onLinkPress={open}
      enableLinkPreview={false}
      enableTaskListItemToggle={false}
      lineBreakStrategyIOS="hangul-word"
    />
  );
}
