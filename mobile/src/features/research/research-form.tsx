import { cleanText, COSTS, LIMITS, ResearchDepth, type ResearchInput } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import type { JobResult } from '../../jobs/local-job.ts';
import { ToolExamples } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { FormHead } from '../../results/writing/form-head.tsx';
import { draft, useDraft } from '../../storage/drafts.ts';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { isSendable, TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';

const RESEARCH_DRAFT = draft<ResearchInput>('research', { topic: '', depth: 'standard' });

interface ResearchFormProps {
  failed: JobResult | null;
  onStart: (input: ResearchInput) => unknown;
}

export function ResearchForm({ failed, onStart }: ResearchFormProps) {
  const { t } = useTranslation();
  const [{ topic, depth }, update] = useDraft(RESEARCH_DRAFT);

  return (
    <ToolScreen
      title={t('tools.research')}
      footer={
        <SpendButton
          label={failed?.failure ? t('common.retry') : t('research.start')}
          credits={COSTS.research[depth]}
          disabled={!isSendable(topic, LIMITS.topicCharacters)}
          onPress={() => onStart({ topic: cleanText(topic), depth })}
        />
      }
    >
      <ScrollColumn>
        <FormHead tool="research" text={topic} failed={failed} />
        <TextField
          label={t('research.topic')}
          value={topic}
          maxCharacters={LIMITS.topicCharacters}
          onChangeText={(typed) => update({ topic: typed })}
        />
        <Segmented
          label={t('research.depth')}
          options={ResearchDepth.options}
          labelOf={(option) => t(`credits.unit.${option}`)}
          value={depth}
          onChange={(chosen) => update({ depth: chosen })}
        />
        <Text variant="caption" color="muted" centered>
          {t(`research.depths.${depth}`)}
        </Text>
        {topic === '' && (
          <ToolExamples tool="research" onPick={(example) => update({ topic: example })} />
        )}
      </ScrollColumn>
    </ToolScreen>
  );
}
