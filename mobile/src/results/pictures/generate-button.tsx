import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import type { LocalInputs } from '../../jobs/handlers.ts';
import type { LocalJob } from '../../jobs/local-job.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { CancelJobButton } from '../job-progress.tsx';
import { toolRoute } from '../routes.ts';
import type { MediaTool } from './made-file.ts';

interface GenerateButtonProps<Name extends MediaTool> {
  tool: Name;
  /** Null until there is something that can be sent. */
  input: LocalInputs[Name] | null;
  credits: number;
  /** The job that the screen is showing. */
  job: LocalJob<Name> | null | undefined;
}

/** The main action of Image, Animate and Music, which is Cancel while their job runs. */
export function GenerateButton<Name extends MediaTool>(props: GenerateButtonProps<Name>) {
  const { tool, input, credits, job } = props;
  const { t } = useTranslation();
  const startJob = useStartJob();
  if (job && !job.result) return <CancelJobButton job={job} />;
  return (
    <SpendButton
      label={job?.result?.output ? t('media.generateAgain') : t('media.generate')}
      credits={credits}
      disabled={!input}
      onPress={() => input && startJob({ tool, input, screen: toolRoute(tool) }, credits)}
    />
  );
}
