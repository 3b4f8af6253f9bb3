import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { ReportedBadge } from '../../results/report-button.tsx';
import { itemRoute } from '../../results/routes.ts';
import { useDeleting } from '../../results/use-deleting.ts';
import type { HistoryEntry } from '../../storage/history.ts';
import { useStorage } from '../../storage/storage.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ContentText, Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { SwipeToDelete } from './swipe-to-delete.tsx';

const THUMBNAIL = 48;

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useStorage();
  const { deleteNow } = useDeleting();
  const format = useFormat();
  const attempt = useAttempt();
  const toolName = t(`tools.${entry.tool}`);
  const remove = () => deleteNow(entry.id);

  return (
    <SwipeToDelete rowId={entry.id} onDelete={remove}>
      <Touchable
        onPress={() => router.push(itemRoute(entry))}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => attempt(remove)}
        style={[styles.row, { backgroundColor: colors.card }]}
      >
        {entry.thumbnailPath ? (
          <Image
            source={files.uri(entry.thumbnailPath)}
            recyclingKey={entry.id}
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        ) : (
          <IconTile {...TOOL_LOOK[entry.tool]} size={THUMBNAIL} />
        )}
        <View style={styles.words}>
          <ContentText variant="strong" numberOfLines={1}>
            {entry.title || toolName}
          </ContentText>
          {entry.preview !== '' && (
            <ContentText variant="caption" color="muted" numberOfLines={1}>
              {entry.preview}
            </ContentText>
          )}
          <View style={styles.facts}>
            <Text variant="caption" color="muted">
              {toolName} · {format.time(entry.updatedAt)}
            </Text>
            {entry.reported === 1 && <ReportedBadge />}
          </View>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.small },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
