import { COSTS, SLIDE_COUNT, type OutlineSlide, type SlidesInput } from '@multitool/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpendButton } from '../../account/spend-button.tsx';
import { useDevice } from '../../device/device.ts';
import type { LocalJob } from '../../jobs/local-job.ts';
import { JobOutcome } from '../../results/job-outcome.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useDraft } from '../../storage/drafts.ts';
import { Button } from '../../ui/button.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { BRIEF_DRAFT } from './brief.ts';
import { OutlineCards } from './outline-cards.tsx';
import { BLANK_SLIDE, isFaulty, tidied } from './outline.ts';

interface OutlineEditorProps {
  /** The job that made this outline, or a deck of it that failed. */
  job: LocalJob<'slides'> | null;
  outline: OutlineSlide[];
  onChange: (outline: OutlineSlide[]) => void;
  onDiscard: () => void;
  onStart: (input: SlidesInput) => unknown;
}

export function OutlineEditor({ job, outline, onChange, onDiscard, onStart }: OutlineEditorProps) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const [brief] = useDraft(BRIEF_DRAFT);
  const [open, setOpen] = useState<number>();
  const faulty = outline.findIndex(isFaulty);
  const failed = job?.input.step === 'deck' ? job.result : null;

  function change(slides: OutlineSlide[], index: number) {
    onChange(slides);
    setOpen(index);
  }

  async function discard() {
    const agreed = await dialogs.confirm({
      title: t('slides.discard.title'),
      message: t('slides.discard.message'),
      confirmLabel: t('slides.discard.action'),
      cancelLabel: t('common.cancel'),
    });
    if (agreed) onDiscard();
  }

  const footer = (
    <>
      {faulty >= 0 && faulty !== open && (
        <Text role="alert" variant="caption" color="danger" centered>
          {t('slides.needsFixing', { position: faulty + 1 })}
        </Text>
      )}
      <SpendButton
        label={failed?.failure ? t('common.retry') : t('slides.makeDeck')}
        credits={COSTS.slides}
        disabled={faulty >= 0}
        onPress={() => onStart({ step: 'deck', ...brief, outline: outline.map(tidied) })}
      />
    </>
  );

  return (
    <ToolScreen title={t('slides.outline')} footer={footer}>
      <ScrollColumn keyboardDismissMode="interactive">
        {failed && <JobOutcome result={failed} />}
        <View style={styles.line}>
          <Text variant="caption" color="muted" style={styles.hint}>
            {t('slides.outlineHint')}
          </Text>
          {job?.result?.output && <ReportButton job={job} />}
          <Button small kind="plain" label={t('slides.discard.action')} onPress={discard} />
        </View>
        <OutlineCards outline={outline} open={open} onOpen={setOpen} onChange={change} />
        <Button
          small
          kind="soft"
          icon={Plus}
          label={t('slides.add')}
          disabled={outline.length >= SLIDE_COUNT.max}
          onPress={() => change([...outline, BLANK_SLIDE], outline.length)}
        />
      </ScrollColumn>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm },
  hint: { flex: 1 },
});
