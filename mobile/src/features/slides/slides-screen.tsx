import { COSTS, type SlidesInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { useItemId } from '../../results/item-screen.tsx';
import { toolRoute } from '../../results/routes.ts';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useCurrentJob } from '../../results/writing/use-current-job.ts';
import { DeckView } from './deck-view.tsx';
import { MakingSlides } from './making-slides.tsx';
import { OutlineEditor } from './outline-editor.tsx';
import { SlidesForm } from './slides-form.tsx';
import { useOutline } from './use-outline.ts';

export function SlidesScreen() {
  const { t } = useTranslation();
  const { job, startNew } = useCurrentJob('slides');
  const [outline, setOutline] = useOutline(job);
  const startJob = useStartJob();
  // The outline is free, but only to someone who could pay for its deck.
  const start = (input: SlidesInput) =>
    startJob({ tool: 'slides', input, screen: toolRoute('slides') }, COSTS.slides);

  if (job === undefined) return <ToolScreen title={t('tools.slides')} />;
  if (job && !job.result) return <MakingSlides job={job} />;
  if (job?.result?.output && job.input.step === 'deck') {
    return <DeckView id={job.itemId} onStartNew={startNew} />;
  }
  if (outline) {
    const discard = () => {
      setOutline(null);
      startNew();
    };
    return (
      <OutlineEditor
        job={job}
        outline={outline}
        onChange={setOutline}
        onDiscard={discard}
        onStart={start}
      />
    );
  }
  const failed = job?.result?.output === null ? job.result : null;
  return <SlidesForm failed={failed} onStart={start} onOutline={setOutline} />;
}

export function SavedDeckScreen() {
  return <DeckView id={useItemId()} />;
}
