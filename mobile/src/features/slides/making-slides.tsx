import { firstCharacters } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import type { LocalJob } from '../../jobs/local-job.ts';
import { CancelJobButton, JobProgress } from '../../results/job-progress.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { Card } from '../../ui/card.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { ContentText } from '../../ui/text.tsx';
import { SlideSummary } from './slide-summary.tsx';

const NOTES_SHOWN = 500;

export function MakingSlides({ job }: { job: LocalJob<'slides'> }) {
  const { t } = useTranslation();
  const { input } = job;
  return (
    <ToolScreen title={t('tools.slides')} footer={<CancelJobButton job={job} />}>
      <ScrollColumn>
        <JobProgress job={job} />
        <Card>
          {input.step === 'deck' ? (
            input.outline.map(({ title }, index) => (
              <SlideSummary key={index} index={index} title={title} />
            ))
          ) : (
            <ContentText color="muted" numberOfLines={6}>
              {firstCharacters(input.notes, NOTES_SHOWN)}
            </ContentText>
          )}
        </Card>
      </ScrollColumn>
    </ToolScreen>
  );
}
