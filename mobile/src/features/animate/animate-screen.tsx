import { cleanText, COSTS } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useScreenJob } from '../../jobs/use-job.ts';
import { GenerateButton } from '../../results/pictures/generate-button.tsx';
import { JobStatus } from '../../results/pictures/job-status.tsx';
import { madeFileOf } from '../../results/pictures/made-file.ts';
import { PhotoField } from '../../results/pictures/photo-field.tsx';
import { isTooLong, PromptField } from '../../results/pictures/prompt.tsx';
import { usePhotoDraft } from '../../results/pictures/use-photo-draft.ts';
import { toolRoute } from '../../results/routes.ts';
import { ToolExamples, ToolIntro } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { VideoResult } from './video-result.tsx';

export function AnimateScreen() {
  const { t } = useTranslation();
  const { photo, picker, prompt, setPrompt } = usePhotoDraft('animate');
  const job = useScreenJob(toolRoute('animate'), 'animate');
  const made = madeFileOf(job);
  const input = photo && !isTooLong(prompt) ? { photo, prompt: cleanText(prompt) } : null;

  return (
    <ToolScreen
      title={t('tools.animate')}
      footer={<GenerateButton tool="animate" input={input} credits={COSTS.animate} job={job} />}
    >
      <ScrollColumn key={job?.id}>
        {job === null && !photo && <ToolIntro tool="animate" />}
        {job && <JobStatus job={job} credits={COSTS.animate} />}
        {made && <VideoResult made={made} />}
        <PhotoField photo={photo} picker={picker} />
        <PromptField label={t('animate.prompt')} value={prompt} onChangeText={setPrompt} />
        {prompt === '' && <ToolExamples tool="animate" onPick={setPrompt} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
