import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalJob } from '../../jobs/local-job.ts';
import { useProgress } from '../../jobs/use-job.ts';
import { CancelJobButton, JobProgress } from '../../results/job-progress.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Row } from '../../ui/row.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { ContentText } from '../../ui/text.tsx';

const STAGES = {
  standard: ['searching', 'reading', 'writing'],
  deep: ['planning', 'searching', 'reading', 'writing'],
} as const;

function lookOf(stage: number, current: number) {
  if (stage < current) return { icon: CircleCheck, color: 'success' } as const;
  if (stage === current) return { icon: CircleDot, color: 'accent' } as const;
  return { icon: Circle, color: 'muted' } as const;
}

export function Researching({ job }: { job: LocalJob<'research'> }) {
  const { t } = useTranslation();
  const stages = STAGES[job.input.depth];
  const running = useProgress(job.id, 'stage');
  const current = stages.findIndex((stage) => stage === running);
  return (
    <ToolScreen title={t('tools.research')} footer={<CancelJobButton job={job} />}>
      <ScrollColumn>
        <ContentText role="heading" variant="title" numberOfLines={4}>
          {job.input.topic}
        </ContentText>
        <JobProgress job={job} />
        <View aria-hidden>
          <RowGroup>
            {stages.map((stage, index) => (
              <Row key={stage} title={t(`job.stage.${stage}`)} {...lookOf(index, current)} />
            ))}
          </RowGroup>
        </View>
      </ScrollColumn>
    </ToolScreen>
  );
}
