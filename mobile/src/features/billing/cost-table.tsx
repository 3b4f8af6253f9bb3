import { COSTS, MUSIC_SECONDS, ResearchDepth, type Tool } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';

function Cost({ tool, unit, credits }: { tool: Tool; unit?: string; credits: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row icon={TOOL_LOOK[tool].icon} title={t(`tools.${tool}`)} detail={unit}>
      <Text variant="strong" aria-label={t('common.credits', { count: credits })}>
        {format.number(credits)}
      </Text>
    </Row>
  );
}

export function CostTable() {
  const { t } = useTranslation();
  const minute = t('credits.unit.minute');
  return (
    <RowGroup>
      <Cost tool="chat" unit={t('credits.unit.message')} credits={COSTS.chat} />
      <Cost tool="study" unit={t('credits.unit.message')} credits={COSTS.study} />
      <Cost tool="solve" credits={COSTS.solve} />
      {ResearchDepth.options.map((depth) => (
        <Cost
          key={depth}
          tool="research"
          unit={t(`credits.unit.${depth}`)}
          credits={COSTS.research[depth]}
        />
      ))}
      <Cost tool="image" credits={COSTS.image} />
      <Cost tool="edit" credits={COSTS.edit} />
      <Cost tool="animate" credits={COSTS.animate} />
      {MUSIC_SECONDS.map((count) => (
        <Cost
          key={count}
          tool="music"
          unit={t('common.seconds', { count })}
          credits={COSTS.music[count]}
        />
      ))}
      <Cost tool="slides" unit={t('credits.unit.deck')} credits={COSTS.slides} />
      <Cost tool="document" credits={COSTS.document} />
      <Cost tool="voice" unit={minute} credits={COSTS.livePerMinute} />
      <Cost tool="interpret" unit={minute} credits={COSTS.livePerMinute} />
      <Cost tool="transcribe" unit={minute} credits={COSTS.transcribePerMinute} />
      <Cost
        tool="tts"
        unit={t('credits.unit.characters', { amount: 1000 })}
        credits={COSTS.ttsPerThousandCharacters}
      />
    </RowGroup>
  );
}
