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
import { ToolExamples } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { DOCUMENT_DRAFT } from '../../results/writing/drafts.ts';
import { FormHead } from '../../results/writing/form-head.tsx';
import { NotesField } from '../../results/writing/notes-field.tsx';
import { Stepper } from '../../results/writing/stepper.tsx';
import { useDraft } from '../../storage/drafts.ts';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { isSendable } from '../../ui/text-field.tsx';
import { askedLength } from './document-length.ts';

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
  const { t, i18n } = useTranslation();
  const [{ notes, type, words }, update] = useDraft(DOCUMENT_DRAFT);
  const length = askedLength({ notes, words }, i18n.language);
  // There is one example of each type, in the same order.
  const pick = (example: string, index: number) =>
    update({ notes: example, typed: false, type: DocumentType.options[index] ?? type });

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
        <FormHead tool="document" text={notes} failed={failed} />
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
          valueLabel={t(`document.${length.unit}`, { count: length.count })}
          lessLabel={t('document.shorter')}
          moreLabel={t('document.longer')}
          onChange={(chosen) => update({ words: chosen })}
        />
        {notes === '' && <ToolExamples tool="document" onPick={pick} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
