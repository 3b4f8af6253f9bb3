import { LIMITS } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/text-field.tsx';
import type { Notes } from './drafts.ts';

export function NotesField({
  notes,
  onChange,
}: {
  notes: string;
  onChange: (notes: Notes) => void;
}) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('writing.notes')}
      value={notes}
      maxCharacters={LIMITS.notesCharacters}
      onChangeText={(text) => onChange({ notes: text, typed: true })}
    />
  );
}
