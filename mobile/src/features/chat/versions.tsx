import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { latestAfter, type Turn } from '../../jobs/tools/conversation.ts';
import { ActionBar } from '../../results/action-bar.tsx';
import { showJobInItem } from '../../storage/items.ts';
import { useStorage } from '../../storage/storage.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import type { Conversation } from './use-conversation.ts';

/** Steps between the versions of a turn that was regenerated or edited. */
export function Versions({
  conversation: { id, turns },
  turn,
}: {
  conversation: Conversation;
  turn: Turn;
}) {
  const { t } = useTranslation();
  const storage = useStorage();
  const versions = turns.filter(({ input }) => input.parentId === turn.input.parentId);
  const index = versions.findIndex((version) => version.id === turn.id);
  if (versions.length < 2) return null;

  const stepTo = (version: Turn | undefined) => ({
    disabled: !version,
    onPress: () =>
      version && storage.write((sql) => showJobInItem(sql, id, latestAfter(turns, version.id))),
  });

  return (
    <ActionBar>
      <IconButton
        mirrors
        icon={ChevronLeft}
        label={t('chat.previousVersion')}
        {...stepTo(versions[index - 1])}
      />
      <Text variant="caption" color="muted">
        {t('common.outOf', { part: index + 1, whole: versions.length })}
      </Text>
      <IconButton
        mirrors
        icon={ChevronRight}
        label={t('chat.nextVersion')}
        {...stepTo(versions[index + 1])}
      />
    </ActionBar>
  );
}
