import { cleanText, COSTS, LIMITS, SLIDE_COUNT, type SlidesInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import type { JobResult } from '../../jobs/local-job.ts';
import { ToolExamples } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { SLIDES_DRAFT } from '../../results/writing/drafts.ts';
import { FormHead } from '../../results/writing/form-head.tsx';
import { NotesField } from '../../results/writing/notes-field.tsx';
import { Stepper } from '../../results/writing/stepper.tsx';
import { useDraft } from '../../storage/drafts.ts';
import { Button } from '../../ui/button.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { isSendable } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import type { Brief } from './brief.ts';
import { ToneChoice } from './tone-choice.tsx';

const { min, max } = SLIDE_COUNT;
const COUNTS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

interface SlidesFormProps {
  failed: JobResult | null;
  onStart: (input: SlidesInput) => unknown;
  onOwnOutline: (brief: Brief) => void;
}

export function SlidesForm({ failed, onStart, onOwnOutline }: SlidesFormProps) {
  const { t } = useTranslation();
  const [{ notes, tone, slideCount }, update] = useDraft(SLIDES_DRAFT);
  const sendable = isSendable(notes, LIMITS.notesCharacters);

  const footer = (
    <>
      <Text variant="caption" color="muted" centered>
        {t('slides.deckPrice', { price: t('common.credits', { count: COSTS.slides }) })}
      </Text>
      <SpendButton
        label={failed?.failure ? t('common.retry') : t('slides.makeOutline')}
        credits={0}
        disabled={!sendable}
        onPress={() => onStart({ step: 'outline', notes: cleanText(notes), tone, slideCount })}
      />
    </>
  );

  return (
    <ToolScreen title={t('tools.slides')} footer={footer}>
      <ScrollColumn>
        <FormHead tool="slides" text={notes} failed={failed}>
          {/* Someone who has used up the day's outlines can still buy a deck. */}
          {failed?.failure?.code === 'daily_limit' && (
            <Button
              small
              disabled={!sendable}
              label={t('slides.ownOutline')}
              onPress={() => onOwnOutline({ notes: cleanText(notes), tone })}
            />
          )}
        </FormHead>
        <NotesField notes={notes} onChange={update} />
        <Stepper
          options={COUNTS}
          value={slideCount}
          valueLabel={t('slides.count', { count: slideCount })}
          lessLabel={t('slides.fewer')}
          moreLabel={t('slides.more')}
          onChange={(chosen) => update({ slideCount: chosen })}
        />
        <ToneChoice tone={tone} onChange={(chosen) => update({ tone: chosen })} />
        {notes === '' && (
          <ToolExamples
            tool="slides"
            onPick={(example) => update({ notes: example, typed: false })}
          />
        )}
      </ScrollColumn>
    </ToolScreen>
  );
}
