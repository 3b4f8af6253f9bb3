import type { Citation } from '@multitool/contract';
import { siteOfSource } from '@multitool/contract/markdown';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ROW_STYLE } from '../../ui/row.tsx';
import { Section } from '../../ui/section.tsx';
import { ContentText, Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

type OnOpen = (citation: Citation) => void;

export function Sources({ citations, onOpen }: { citations: Citation[]; onOpen: OnOpen }) {
  const { t } = useTranslation();
  return (
    <Section title={t('research.sources')}>
      <RowGroup>
        {citations.map((citation) => (
          <SourceRow key={citation.index} citation={citation} onOpen={onOpen} />
        ))}
      </RowGroup>
    </Section>
  );
}

function SourceRow({ citation, onOpen }: { citation: Citation; onOpen: OnOpen }) {
  const { t } = useTranslation();
  const { index, title } = citation;
  const site = siteOfSource(citation);
  return (
    <Touchable
      role="link"
      aria-label={t('research.source', { position: index, title })}
      onPress={() => onOpen(citation)}
      style={ROW_STYLE}
    >
      {/* In the digits of its mark in the text, whatever the app's are. */}
      <View style={styles.number}>
        <Badge hue="accent" label={String(index)} />
      </View>
      <View style={styles.words}>
        <ContentText numberOfLines={2}>{title}</ContentText>
        {site !== title && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {site}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} color="muted" size={18} mirrors />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: space.xxl },
  words: { flex: 1 },
});
