import { COSTS, type DocumentInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { useItemId, useSavedItem } from '../../results/item-screen.tsx';
import { toolRoute } from '../../results/routes.ts';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useCurrentJob } from '../../results/writing/use-current-job.ts';
import { Screen } from '../../ui/screen.tsx';
import { useReplaceScreen } from '../../ui/use-replace-screen.ts';
import { DocumentForm } from './document-form.tsx';
import { DocumentView } from './document-view.tsx';

function useWrite() {
  const startJob = useStartJob();
  return (input: DocumentInput) =>
    startJob({ tool: 'document', input, screen: toolRoute('document') }, COSTS.document);
}

export function DocumentScreen() {
  const { t } = useTranslation();
  const { job, startNew } = useCurrentJob('document');
  const write = useWrite();
  if (job === undefined) return <ToolScreen title={t('tools.document')} />;
  if (job === null || job.result?.output === null) {
    return <DocumentForm failed={job?.result ?? null} onWrite={write} />;
  }
  return (
    <DocumentView key={job.id} job={job} onRetry={() => write(job.input)} onStartNew={startNew} />
  );
}

export function SavedDocumentScreen() {
  const { t } = useTranslation();
  const job = useSavedItem<'document'>(useItemId())?.job;
  const write = useWrite();
  const replaceScreen = useReplaceScreen();
  if (!job) return <Screen title={t('tools.document')} />;

  async function retry(input: DocumentInput) {
    if (await write(input)) replaceScreen(toolRoute('document'));
  }

  return <DocumentView job={job} onRetry={() => retry(job.input)} />;
}
