import { COSTS } from '@multitool/contract';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SpendButton } from '../../account/spend-button.tsx';
import type { LocalJob } from '../../jobs/local-job.ts';
import { markdownOf, type DocumentSection } from '../../jobs/tools/document-sections.ts';
import { saveDocument } from '../../jobs/tools/writing.ts';
import { useProgress } from '../../jobs/use-job.ts';
import { ActionBar, CopyButton } from '../../results/action-bar.tsx';
import { offerExport } from '../../results/export/offer-export.ts';
import { articleOffer } from '../../results/export/offers.ts';
import { useSavedItem } from '../../results/item-screen.tsx';
import { Charge, JobOutcome } from '../../results/job-outcome.tsx';
import { CancelJobButton, JobProgress } from '../../results/job-progress.tsx';
import { Markdown } from '../../results/markdown/markdown.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { ReadAloudButton } from '../../results/speech/read-aloud-button.tsx';
import { EditAndExport } from '../../results/writing/edit-and-export.tsx';
import { FactsLine } from '../../results/writing/facts-line.tsx';
import { MakeButton } from '../../results/writing/make-from.tsx';
import { ResultScreen } from '../../results/writing/result-screen.tsx';
import { useEditing } from '../../results/writing/use-editing.ts';
import { JumpToLatest, useFollowEnd } from '../../ui/follow-end.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import type { Action } from '../../ui/touchable.tsx';
import { askedLength, writtenLength } from './document-length.ts';
import { SectionsEditor } from './sections-editor.tsx';

interface DocumentViewProps {
  job: LocalJob<'document'>;
  onRetry: Action;
  onStartNew?: () => void;
}

/** One page from the first word to the last edit, so that the reader never loses their place. */
export function DocumentView({ job, onRetry, onStartNew }: DocumentViewProps) {
  const { t, i18n } = useTranslation();
  const { result } = job;
  const item = useSavedItem<'document', DocumentSection[]>(job.itemId)?.item;
  const { content, editing, change, toggle } = useEditing(item, saveDocument);
  const arrived = useProgress(job.id, 'text');
  const text = content ? markdownOf(content) : (result?.output ?? arrived);
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const { following, jumpToEnd, scrollProps } = useFollowEnd(page, job.id);

  const length = result ? writtenLength(text) : askedLength(job.input, i18n.language);
  const facts = [
    t(`document.types.${job.input.type}`),
    t(`document.${length.unit}`, { count: length.count }),
    ...(result && result.status !== 'succeeded' ? [t('document.incomplete')] : []),
  ];
  const footer = result ? (
    <EditAndExport
      editing={editing}
      onToggle={toggle}
      onExport={() => offerExport(articleOffer({ title: item?.title ?? '', text }))}
    />
  ) : (
    <>
      <JobProgress job={job} />
      <CancelJobButton job={job} />
    </>
  );

  return (
    <ResultScreen tool="document" item={item} inTool={onStartNew !== undefined} footer={footer}>
      <ScrollColumn ref={page} keyboardDismissMode="interactive" {...(!result && scrollProps)}>
        <FactsLine facts={facts} onStartNew={result && !editing ? onStartNew : undefined} />
        {editing && content ? (
          <SectionsEditor sections={content} onChange={change} />
        ) : (
          <Markdown streaming={!result} text={text} />
        )}
        {result && !editing && (
          <>
            <JobOutcome result={result}>
              <SpendButton
                small
                label={t('common.retry')}
                credits={COSTS.document}
                onPress={onRetry}
              />
            </JobOutcome>
            <ActionBar>
              <CopyButton text={text} />
              <ReadAloudButton itemId={job.itemId} text={text} />
              <ReportButton job={job} />
              <Charge result={result} />
            </ActionBar>
            <MakeButton tool="slides" text={text} />
          </>
        )}
      </ScrollColumn>
      {!result && !following && <JumpToLatest onPress={jumpToEnd} />}
    </ResultScreen>
  );
}
