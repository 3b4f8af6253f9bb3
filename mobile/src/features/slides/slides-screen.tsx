import { COSTS, type SlidesInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { OUTLINE_DRAFT } from '../../jobs/tools/outline-draft.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { useItemId } from '../../results/item-screen.tsx';
import { toolRoute } from '../../results/routes.ts';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useCurrentJob } from '../../results/writing/use-current-job.ts';
import { useDraft, useDraftUpdate } from '../../storage/drafts.ts';
import { BRIEF_DRAFT, type Brief } from './brief.ts';
import { DeckView } from './deck-view.tsx';
import { MakingSlides } from './making-slides.tsx';
import { OutlineEditor } from './outline-editor.tsx';
import { BLANK_OUTLINE } from './outline.ts';
import { SlidesForm } from './slides-form.tsx';

export function SlidesScreen() {
  const { t } = useTranslation();
  const { job, openedOnForm, startNew } = useCurrentJob('slides');
  const [{ outline, jobId }, update] = useDraft(OUTLINE_DRAFT);
  const setBrief = useDraftUpdate(BRIEF_DRAFT);
  const startJob = useStartJob();

  async function start(input: SlidesInput) {
    const screen = toolRoute('slides');
    // The outline is free, but only to someone who could pay for its deck.
    const started = await startJob({ tool: 'slides', input, screen }, COSTS.slides);
    if (!started) return;
    setBrief({ notes: input.notes, tone: input.tone });
    update({ jobId: started.id, outline: input.step === 'deck' ? outline : null });
  }

  function beginBlank(brief: Brief) {
    setBrief(brief);
    update({ jobId: null, outline: BLANK_OUTLINE });
  }

  if (job === undefined) return <ToolScreen title={t('tools.slides')} />;
  if (job && !job.result) return <MakingSlides job={job} />;
  if (job?.result?.output && job.input.step === 'deck') {
    return <DeckView id={job.itemId} onStartNew={startNew} />;
  }
  // An earlier job's outline can arrive behind the form.
  const isPutAside = openedOnForm && !job && jobId !== null;
  if (outline && !isPutAside) {
    const discard = () => {
      update({ outline: null });
      startNew();
    };
    return (
      <OutlineEditor
        job={job}
        outline={outline}
        onChange={(changed) => update({ outline: changed })}
        onDiscard={discard}
        onStart={start}
      />
    );
  }
  const failed = job?.result?.output === null ? job.result : null;
  return <SlidesForm failed={failed} onStart={start} onOwnOutline={beginBlank} />;
}

export function SavedDeckScreen() {
  return <DeckView id={useItemId()} />;
}
