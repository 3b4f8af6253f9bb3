import type { JobTool } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui/card.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { ActionRow } from '../ui/row.tsx';
import { Section } from '../ui/section.tsx';
import { TOOL_LOOK } from '../ui/tool-look.ts';

type PromptedTool = Exclude<JobTool, 'solve' | 'tts' | 'transcribe'>;

const EXAMPLES = ['first', 'second', 'third'] as const;

export function ToolIntro({ tool }: { tool: Exclude<JobTool, 'tts'> | 'interpret' }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...TOOL_LOOK[tool]}
      title={t(`${tool}.intro.title`)}
      detail={t(`${tool}.intro.detail`)}
    />
  );
}

export function useExamples(tool: PromptedTool | 'voice'): string[] {
  const { t } = useTranslation();
  return EXAMPLES.map((key) => t(`${tool}.examples.${key}`));
}

interface ToolExamplesProps {
  tool: PromptedTool;
  onPick: (text: string, index: number) => void;
}

/** Prompts to tap, for a tool that has nothing to show yet. */
export function ToolExamples({ tool, onPick }: ToolExamplesProps) {
  const { t } = useTranslation();
  const examples = useExamples(tool);
  return (
    <Section title={t('common.examples')}>
      <RowGroup>
        {examples.map((text, index) => (
          <ActionRow key={text} title={text} onPress={() => onPick(text, index)} />
        ))}
      </RowGroup>
    </Section>
  );
}
