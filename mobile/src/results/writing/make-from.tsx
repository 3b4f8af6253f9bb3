import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.ts';
import { useDraftUpdate } from '../../storage/drafts.ts';
import { useStorage } from '../../storage/storage.ts';
import { Button } from '../../ui/button.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import { ButtonRow } from './button-row.tsx';
import { DOCUMENT_DRAFT, OUTLINE_DRAFT, SLIDES_DRAFT, type Notes } from './drafts.ts';
import { formRoute } from './use-current-job.ts';

/** "Make document" and "Make slides", which open their tool with a text as its notes. */
export function MakeFrom({ text }: { text: string }) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { values } = useStorage();
  const updateDocument = useDraftUpdate(DOCUMENT_DRAFT);
  const updateSlides = useDraftUpdate(SLIDES_DRAFT);
  const updateOutline = useDraftUpdate(OUTLINE_DRAFT);

  const wouldLose = ({ notes, typed }: Notes) => typed && notes.trim() !== '' && notes !== text;
  const mayReplace = (tool: 'document' | 'slides') =>
    dialogs.confirm({
      title: t('writing.replace.title'),
      message: t(`writing.replace.${tool}`),
      confirmLabel: t('writing.replace.action'),
      cancelLabel: t('common.cancel'),
    });

  async function makeDocument() {
    if (wouldLose(values.get(DOCUMENT_DRAFT)) && !(await mayReplace('document'))) return;
    updateDocument({ notes: text, typed: false });
    router.push(formRoute('document'));
  }

  async function makeSlides() {
    const hasWork = wouldLose(values.get(SLIDES_DRAFT)) || values.get(OUTLINE_DRAFT).outline;
    if (hasWork && !(await mayReplace('slides'))) return;
    updateSlides({ notes: text, typed: false });
    updateOutline({ outline: null });
    router.push(formRoute('slides'));
  }

  return (
    <ButtonRow>
      <Button
        small
        kind="soft"
        icon={TOOL_LOOK.document.icon}
        label={t('writing.makeDocument')}
        onPress={makeDocument}
      />
      <Button
        small
        kind="soft"
        icon={TOOL_LOOK.slides.icon}
        label={t('writing.makeSlides')}
        onPress={makeSlides}
      />
    </ButtonRow>
  );
}
