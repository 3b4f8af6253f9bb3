import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.ts';
import { OUTLINE_DRAFT } from '../../jobs/tools/outline-draft.ts';
import { useDraftUpdate } from '../../storage/drafts.ts';
import { useStorage } from '../../storage/storage.ts';
import { Button } from '../../ui/button.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import { ButtonRow } from './button-row.tsx';
import { DOCUMENT_DRAFT, SLIDES_DRAFT, type Notes } from './drafts.ts';
import { formRoute } from './use-current-job.ts';

const TARGETS = {
  document: { draft: DOCUMENT_DRAFT, label: 'writing.makeDocument' },
  slides: { draft: SLIDES_DRAFT, label: 'writing.makeSlides' },
} as const;

export function MakeFrom({ text }: { text: string }) {
  return (
    <ButtonRow>
      <MakeButton tool="document" text={text} />
      <MakeButton tool="slides" text={text} />
    </ButtonRow>
  );
}

/** Opens a tool with a text as its notes. It asks first if the user has work of their own there. */
export function MakeButton({ tool, text }: { tool: keyof typeof TARGETS; text: string }) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { values } = useStorage();
  const { draft, label } = TARGETS[tool];
  const updateNotes = useDraftUpdate<Notes>(draft);
  const updateOutline = useDraftUpdate(OUTLINE_DRAFT);

  async function open() {
    const { notes, typed } = values.get<Notes>(draft);
    const hasNotes = typed && notes.trim() !== '' && notes !== text;
    const hasOutline = tool === 'slides' && values.get(OUTLINE_DRAFT).outline !== null;
    const question = {
      title: t('writing.replace.title'),
      message: t(`writing.replace.${tool}`),
      confirmLabel: t('writing.replace.action'),
      cancelLabel: t('common.cancel'),
    };
    if ((hasNotes || hasOutline) && !(await dialogs.confirm(question))) return;

    updateNotes({ notes: text, typed: false });
    if (hasOutline) updateOutline({ outline: null });
    router.push(formRoute(tool));
  }

  return <Button small kind="soft" icon={TOOL_LOOK[tool].icon} label={t(label)} onPress={open} />;
}
