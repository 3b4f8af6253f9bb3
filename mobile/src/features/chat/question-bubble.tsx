import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../jobs/tools/chat.ts';
import { PhotoThumbnail } from '../../results/pictures/photo-thumbnail.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ContentText } from '../../ui/text.tsx';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';

export function QuestionBubble({ question, onEdit }: { question: Question; onEdit?: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={styles.gutter}>
        {onEdit && <IconButton icon={Pencil} label={t('chat.edit')} onPress={onEdit} />}
      </View>
      <View style={styles.content}>
        {question.attachmentPath !== null && <PhotoThumbnail path={question.attachmentPath} />}
        {question.text !== '' && (
          <View style={[styles.bubble, { backgroundColor: colors.accentSoft }]}>
            <ContentText selectable>{question.text}</ContentText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginBottom: space.sm,
  },
  gutter: { width: TOUCH_TARGET },
  content: { flexShrink: 1, alignItems: 'flex-end', gap: space.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card + space.xs,
    borderBottomEndRadius: space.xs,
  },
});
