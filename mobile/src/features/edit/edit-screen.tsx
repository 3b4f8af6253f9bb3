import { cleanText, COSTS } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import { PhotoField } from '../../results/pictures/photo-field.tsx';
import { isPrompt, PromptField } from '../../results/pictures/prompt.tsx';
import { usePhotoDraft } from '../../results/pictures/use-photo-draft.ts';
import { itemRoute } from '../../results/routes.ts';
import { ToolExamples, ToolIntro } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { discardDraft } from '../../storage/drafts.ts';
import { useStorage } from '../../storage/storage.ts';
import { ScrollColumn } from '../../ui/screen.tsx';
import { useReplaceScreen } from '../../ui/use-replace-screen.ts';
import { useStartEdit } from './use-edits.ts';

/** Takes a photo and its first change. The edits then go on in the photo's own screen. */
export function EditScreen() {
  const { t } = useTranslation();
  const storage = useStorage();
  const { kept, photo, picker, prompt, setPrompt } = usePhotoDraft('edit');
  const startEdit = useStartEdit();
  const replaceScreen = useReplaceScreen();

  async function start() {
    const id = randomUUID();
    if (!photo || !(await startEdit(id, { photo, prompt: cleanText(prompt) }))) return;
    replaceScreen(itemRoute({ id, tool: 'edit' }));
    await discardDraft(storage, kept);
  }

  return (
    <ToolScreen
      title={t('tools.edit')}
      footer={
        <SpendButton
          label={t('edit.start')}
          credits={COSTS.edit}
          disabled={!photo || !isPrompt(prompt)}
          onPress={start}
        />
      }
    >
      <ScrollColumn>
        {!photo && <ToolIntro tool="edit" />}
        <PhotoField photo={photo} picker={picker} />
        <PromptField label={t('edit.prompt')} value={prompt} onChangeText={setPrompt} />
        {prompt === '' && <ToolExamples tool="edit" onPick={setPrompt} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
