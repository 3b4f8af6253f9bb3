import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import type { Action } from '../../ui/touchable.tsx';
import { ButtonRow } from './button-row.tsx';

interface EditAndExportProps {
  editing: boolean;
  onToggle: Action;
  onExport: Action;
}

/** The footer of a document or a deck. */
export function EditAndExport({ editing, onToggle, onExport }: EditAndExportProps) {
  const { t } = useTranslation();
  if (editing) {
    return (
      <View style={styles.line}>
        <Text variant="caption" color="muted" style={styles.promise}>
          {t('writing.savedAsYouType')}
        </Text>
        <Button small icon={Check} label={t('common.done')} onPress={onToggle} />
      </View>
    );
  }
  return (
    <ButtonRow>
      <Button kind="soft" icon={Pencil} label={t('writing.edit')} onPress={onToggle} />
      <Button icon={Share} label={t('export.title')} onPress={onExport} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  promise: { flex: 1 },
});
