import {
  cleanText,
  COSTS,
  DOCUMENT_WORDS,
  DocumentType,
  LIMITS,
  type DocumentInput,
} from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import type { JobResult } from '../../jobs/local-job.ts';
import { JobOutcome } from '../../results/job-outcome.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { DOCUMENT_DRAFT } from '../../results/writing/drafts.ts';
import { NotesField } from '../../results/writing/notes-field.tsx';
import { Stepper } from '../../results/writing/stepper.tsx';
import { useDraft } from '../../storage/drafts.ts';
import { EmptyState, Examples } from '../../ui/empty-state.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { isSendable } from '../../ui/text-field.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';

const LENGTHS = [
  DOCUMENT_WORDS.min,
  750,
  1000,
  1250,
  1500,
  2000,
  2500,
  3000,
  3500,
  4000,
  4500,
  DOCUMENT_WORDS.max,
];

interface DocumentFormProps {
  failed: JobResult | null;
  onWrite: (input: DocumentInput) => unknown;
}

export function DocumentForm({ failed, onWrite }: DocumentFormProps) {
  const { t } = useTranslation();
  const [{ notes, type, words }, update] = useDraft(DOCUMENT_DRAFT);
  const exampleOf = (option: DocumentType): string => t(`document.examples.${option}`);

  function pick(example: string) {
    const itsType = DocumentType.options.find((option) => exampleOf(option) === example);
    update({ notes: example, typed: false, type: itsType ?? type });
  }

  return (
    <ToolScreen
      title={t('tools.document')}
      footer={
        <SpendButton
          label={failed?.failure ? t('common.retry') : t('document.write')}
          credits={COSTS.document}
          disabled={!isSendable(notes, LIMITS.notesCharacters)}
          onPress={() => onWrite({ type, words, notes: cleanText(notes) })}
        />
      }
    >
      <ScrollColumn>
        {failed ? (
          <JobOutcome result={failed} />
        ) : (
          <EmptyState
            {...TOOL_LOOK.document}
            title={t('document.intro.title')}
            detail={t('document.intro.detail')}
          />
        )}
        <NotesField notes={notes} onChange={update} />
        <Segmented
          label={t('document.type')}
          options={DocumentType.options}
          labelOf={(option) => t(`document.types.${option}`)}
          value={type}
          onChange={(chosen) => update({ type: chosen })}
        />
        <Stepper
          options={LENGTHS}
          value={words}
          valueLabel={t('document.words', { count: words })}
          lessLabel={t('document.shorter')}
          moreLabel={t('document.longer')}
          onChange={(chosen) => update({ words: chosen })}
        />
        {notes === '' && <Examples examples={DocumentType.options.map(exampleOf)} onPick={pick} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
