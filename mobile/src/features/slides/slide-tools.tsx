import { SLIDE_COUNT, type OutlineSlide } from '@multitool/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { ActionBar } from '../../results/action-bar.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { SlideNumber } from './slide-summary.tsx';

interface SlideToolsProps<Slide> {
  slides: Slide[];
  index: number;
  blank: Slide;
  /** `index` is the slide to go on editing. */
  onChange: (slides: Slide[], index: number) => void;
}

/** Moves, adds and deletes slides, in an outline or in a deck. */
export function SlideTools<Slide extends OutlineSlide & { notes?: string }>({
  slides,
  index,
  blank,
  onChange,
}: SlideToolsProps<Slide>) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const slide = slides[index] ?? blank;
  const others = slides.toSpliced(index, 1);
  const moveTo = (place: number) => onChange(others.toSpliced(place, 0, slide), place);

  async function remove() {
    const isEmpty = [slide.title, ...slide.bullets, slide.notes].join('').trim() === '';
    const agreed =
      isEmpty ||
      (await dialogs.confirm({
        title: t('slides.delete.title'),
        message: t('slides.delete.message'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
      }));
    if (agreed) onChange(others, Math.min(index, others.length - 1));
  }

  return (
    <ActionBar>
      <SlideNumber index={index} />
      <IconButton
        icon={ArrowUp}
        label={t('slides.moveEarlier')}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
        style={styles.first}
      />
      <IconButton
        icon={ArrowDown}
        label={t('slides.moveLater')}
        disabled={index === slides.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon={Plus}
        label={t('slides.addAfter')}
        disabled={slides.length >= SLIDE_COUNT.max}
        onPress={() => onChange(slides.toSpliced(index + 1, 0, blank), index + 1)}
      />
      <IconButton
        icon={Trash2}
        label={t('slides.delete.action')}
        disabled={slides.length <= SLIDE_COUNT.min}
        onPress={remove}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ first: { marginStart: 'auto' } });
