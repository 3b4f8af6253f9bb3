import { COSTS, type ResearchInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { useItemId } from '../../results/item-screen.tsx';
import { toolRoute } from '../../results/routes.ts';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useCurrentJob } from '../../results/writing/use-current-job.ts';
import { ReportView } from './report-view.tsx';
import { ResearchForm } from './research-form.tsx';
import { Researching } from './researching.tsx';

export function ResearchScreen() {
  const { t } = useTranslation();
  const { job, startNew } = useCurrentJob('research');
  const startJob = useStartJob();
  const start = (input: ResearchInput) =>
    startJob(
      { tool: 'research', input, screen: toolRoute('research') },
      COSTS.research[input.depth],
    );

  if (job === undefined) return <ToolScreen title={t('tools.research')} />;
  if (job && !job.result) return <Researching job={job} />;
  if (job?.result?.output) return <ReportView id={job.itemId} onStartNew={startNew} />;
  return <ResearchForm failed={job?.result ?? null} onStart={start} />;
}

export function SavedResearchScreen() {
  return <ReportView id={useItemId()} />;
}
