import { AspectRatio, cleanText, COSTS, type ImageInput } from '@multitool/contract';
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
import { ImageInProgress, ImageResult, SHAPES } from './image-result.tsx';

const IMAGE_DRAFT = draft<ImageInput>('image', { prompt: '', aspectRatio: '1:1' });

export function ImageScreen() {
  const { t } = useTranslation();
  const [{ prompt, aspectRatio }, update] = useDraft(IMAGE_DRAFT);
  const job = useScreenJob(toolRoute('image'), 'image');
  const made = madeFileOf(job);
  const input = isPrompt(prompt) ? { prompt: cleanText(prompt), aspectRatio } : null;
  const setPrompt = (text: string) => update({ prompt: text });

  return (
    <ToolScreen
      title={t('tools.image')}
      footer={<GenerateButton tool="image" input={input} credits={COSTS.image} job={job} />}
    >
      {/* The key takes each new job back to the top, where its progress is. */}
      <ScrollColumn key={job?.id}>
        {job === null && <ToolIntro tool="image" />}
        {job?.result === null && <ImageInProgress job={job} />}
        {job?.result && <JobStatus job={job} credits={COSTS.image} />}
        {made && <ImageResult made={made} />}
        <PromptField label={t('image.prompt')} value={prompt} onChangeText={setPrompt} />
        <Segmented
          label={t('image.shape')}
          options={AspectRatio.options}
          labelOf={(ratio) => t('image.ratio', { ...SHAPES[ratio] })}
          value={aspectRatio}
          onChange={(ratio) => update({ aspectRatio: ratio })}
        />
        {prompt === '' && <ToolExamples tool="image" onPick={setPrompt} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
