import { cleanText, COSTS, MUSIC_SECONDS, type MusicInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useScreenJob } from '../../jobs/use-job.ts';
import { GenerateButton } from '../../results/pictures/generate-button.tsx';
import { JobStatus } from '../../results/pictures/job-status.tsx';
import { madeFileOf } from '../../results/pictures/made-file.ts';
import { isPrompt, PromptField } from '../../results/pictures/prompt.tsx';
import { toolRoute } from '../../results/routes.ts';
import { ToolExamples, ToolIntro } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { draft, useDraft } from '../../storage/drafts.ts';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { MusicResult } from './music-result.tsx';

const MUSIC_DRAFT = draft<MusicInput>('music', { prompt: '', seconds: 15 });

export function MusicScreen() {
  const { t } = useTranslation();
  const [{ prompt, seconds }, update] = useDraft(MUSIC_DRAFT);
  const job = useScreenJob(toolRoute('music'), 'music');
  const made = madeFileOf(job);
  const input = isPrompt(prompt) ? { prompt: cleanText(prompt), seconds } : null;
  const setPrompt = (text: string) => update({ prompt: text });

  return (
    <ToolScreen
      title={t('tools.music')}
      footer={
        <GenerateButton tool="music" input={input} credits={COSTS.music[seconds]} job={job} />
      }
    >
      <ScrollColumn key={job?.id}>
        {job === null && <ToolIntro tool="music" />}
        {job && <JobStatus job={job} credits={COSTS.music[job.input.seconds]} />}
        {made && <MusicResult made={made} />}
        <PromptField label={t('music.prompt')} value={prompt} onChangeText={setPrompt} />
        <Segmented
          label={t('music.length')}
          options={MUSIC_SECONDS}
          labelOf={(count) => t('common.seconds', { count })}
          value={seconds}
          onChange={(length) => update({ seconds: length })}
        />
        {prompt === '' && <ToolExamples tool="music" onPick={setPrompt} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
