import type { Citation, ResearchReport } from '@multitool/contract';
import { plainText } from '@multitool/contract/markdown';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, CopyButton } from '../../results/action-bar.tsx';
import { offerExport } from '../../results/export/offer-export.ts';
import { articleOffer } from '../../results/export/offers.ts';
import { useSavedItem } from '../../results/item-screen.tsx';
import { JobOutcome } from '../../results/job-outcome.tsx';
import { Markdown } from '../../results/markdown/markdown.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { ReadAloudButton } from '../../results/speech/read-aloud-button.tsx';
import { FactsLine } from '../../results/writing/facts-line.tsx';
import { MakeFrom } from '../../results/writing/make-from.tsx';
import { ResultScreen } from '../../results/writing/result-screen.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { SearchSuggestions } from './search-suggestions.tsx';
import { Sources } from './sources.tsx';

function withSourceList({ text, citations }: ResearchReport): string {
  const list = citations.map(({ index, title, url }) => `[${index}] ${title}: ${url}`);
  return `${text}\n\n${list.join('\n')}`;
}

export function ReportView({ id, onStartNew }: { id: string; onStartNew?: () => void }) {
  const { t } = useTranslation();
  const { item, job } = useSavedItem<'research'>(id) ?? {};
  const report = job?.result?.output;
  const notes = useMemo(() => plainText(report?.text ?? ''), [report]);
  const frame = { tool: 'research', item, inTool: onStartNew !== undefined } as const;
  if (!item || !report || !job.result) return <ResultScreen {...frame} />;

  const { text, citations, searchSuggestions } = report;
  const sources = { heading: t('research.sources'), citations };
  const open = ({ index }: Citation) => router.push(`/browser?id=${id}&source=${index}`);
  // At both ends, since a report is many screens long.
  const exportButton = (
    <IconButton
      icon={Share}
      label={t('export.title')}
      onPress={() => offerExport(articleOffer({ title: item.title, text, sources }))}
    />
  );

  return (
    <ResultScreen {...frame} footer={<MakeFrom text={notes} />}>
      <ScrollColumn>
        <FactsLine
          facts={[
            t(`credits.unit.${job.input.depth}`),
            t('research.sourceCount', { count: citations.length }),
            t('common.credits', { count: job.result.costCredits }),
          ]}
          onStartNew={onStartNew}
        >
          {exportButton}
        </FactsLine>
        <Markdown text={text} citations={citations} onCitationPress={open} />
        <JobOutcome result={job.result} />
        <ActionBar>
          <CopyButton text={withSourceList(report)} />
          <ReadAloudButton itemId={id} text={text} />
          {exportButton}
          <ReportButton job={job} />
        </ActionBar>
        <Sources citations={citations} onOpen={open} />
        <SearchSuggestions suggestions={searchSuggestions} />
      </ScrollColumn>
    </ResultScreen>
  );
}
