import type { JobTool } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState, Examples } from '../ui/empty-state.tsx';
import { TOOL_LOOK } from '../ui/tool-look.ts';

type PromptedTool = Exclude<JobTool, 'solve' | 'tts' | 'transcribe'>;

const EXAMPLES = ['first', 'second', 'third'] as const;

export function ToolIntro({ tool }: { tool: PromptedTool | 'solve' | 'interpret' }) {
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

export function ToolExamples({ tool, onPick }: ToolExamplesProps) {
  const examples = useExamples(tool);
  return <Examples examples={examples} onPick={(text) => onPick(text, examples.indexOf(text))} />;
}
