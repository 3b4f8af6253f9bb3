import type { Deck, Slide } from '@multitool/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { slideHtml } from '../../exports/deck/deck-html.ts';
import { SLIDE } from '../../exports/deck/design.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { Pager } from './pager.tsx';
import { useSlideName } from './slide-summary.tsx';

interface DeckPreviewProps {
  deck: Deck;
  slide: Slide;
  onShow: (index: number) => void;
}

/** The slides as their PDF will show them. */
export function DeckPreview({ deck, slide: { order, title, bullets }, onShow }: DeckPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { webViews } = useDevice();
  const name = useSlideName()(order, title);
  const count = deck.slides.length;

  const stepTo = (index: number) => ({
    'aria-valuetext': name,
    disabled: index < 0 || index >= count,
    onPress: () => onShow(index),
  });

  return (
    <View>
      <View accessible role="img" aria-label={[name, ...bullets].join('\n')} style={styles.stage}>
        <Pager
          count={count}
          index={order}
          onChange={onShow}
          renderPage={(index) => (
            <View
              style={[styles.slide, { backgroundColor: colors.card, borderColor: colors.line }]}
            >
              <webViews.StaticPage html={slideHtml(deck, index)} />
            </View>
          )}
        />
      </View>
      <View style={styles.steps}>
        <IconButton
          mirrors
          icon={ChevronLeft}
          color="text"
          label={t('slides.previous')}
          {...stepTo(order - 1)}
        />
        <Text variant="label" color="muted">
          {t('common.outOf', { part: order + 1, whole: count })}
        </Text>
        <IconButton
          mirrors
          icon={ChevronRight}
          color="text"
          label={t('slides.next')}
          {...stepTo(order + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { aspectRatio: SLIDE.width / SLIDE.height },
  slide: { flex: 1, overflow: 'hidden', borderRadius: radius.small, borderWidth: 1 },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    marginBottom: -space.md,
  },
});
