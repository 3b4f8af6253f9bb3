import { useTranslation } from 'react-i18next';
import { EmptyState, Examples } from '../../ui/empty-state.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import type { MediaTool } from './made-file.ts';

const EXAMPLES = ['first', 'second', 'third'] as const;

export function ToolIntro({ tool }: { tool: MediaTool | 'solve' }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...TOOL_LOOK[tool]}
      title={t(`${tool}.intro.title`)}
      detail={t(`${tool}.intro.detail`)}
    />
  );
}

export function ToolExamples({
  tool,
  onPick,
}: {
  tool: MediaTool;
  onPick: (text: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <Examples examples={EXAMPLES.map((key) => t(`${tool}.examples.${key}`))} onPick={onPick} />
  );
}
