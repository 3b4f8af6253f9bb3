import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useDraftUpdate } from '../../storage/drafts.ts';
import { chatDraft } from './chat-draft.ts';
import { Composer } from './composer.tsx';
import { Thread } from './thread.tsx';
import { useAsk, type Mode } from './use-ask.ts';
import { useConversation } from './use-conversation.ts';
import { Welcome } from './welcome.tsx';

export function ChatScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{
    id?: string;
    mode?: 'study';
    begin?: 'typing' | 'dictating';
  }>();
  const [newId] = useState(randomUUID);
  const id = params.id ?? newId;
  const conversation = useConversation(id);
  const ask = useAsk(id);
  const latest = conversation?.thread.at(-1);
  const draft = chatDraft(latest && id);
  const updateDraft = useDraftUpdate(draft);
  const [chosenMode, chooseMode] = useState<Mode>();
  const modeSoFar = (latest?.tool ?? params.mode) === 'study' ? 'study' : 'chat';
  const mode = chosenMode ?? modeSoFar;

  if (!conversation) return <ToolScreen title="" />;
  return (
    <ToolScreen
      title={conversation.title || t(`tools.${mode}`)}
      footer={
        <Composer
          conversation={conversation}
          kept={draft}
          ask={ask}
          mode={mode}
          onModeChange={chooseMode}
          begin={params.begin}
        />
      }
    >
      {latest ? (
        <Thread
          conversation={conversation}
          ask={ask}
          onEdit={({ tool, input }) => updateDraft({ edit: { ...input, tool } })}
        />
      ) : (
        <Welcome mode={mode} kept={draft} />
      )}
    </ToolScreen>
  );
}
