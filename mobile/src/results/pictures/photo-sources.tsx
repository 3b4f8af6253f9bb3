import { LIMITS, MEGABYTE } from '@multitool/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../device/pick-photo.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { space } from '../../ui/theme.ts';
import { PermissionNotice } from '../permission.tsx';
import type { PhotoPicker } from './use-photo-picker.ts';

const SOURCES: PhotoSource[] = ['gallery', 'camera'];

export function PhotoSources({ picker, small }: { picker: PhotoPicker; small?: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <PickerProblem picker={picker} />
      <View style={styles.row}>
        {SOURCES.map((source) => (
          <Button
            key={source}
            kind="soft"
            small={small}
            icon={source === 'camera' ? Camera : Images}
            label={t(`photo.${source}`)}
            busy={picker.busyWith === source}
            disabled={picker.busyWith !== null}
            onPress={() => picker.pick(source)}
            style={styles.source}
          />
        ))}
      </View>
    </View>
  );
}

/** Why the last try brought no photo. */
export function PickerProblem({ picker: { problem } }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  if (problem === null) return null;
  if (problem === 'cameraDenied') return <PermissionNotice permission="camera" />;
  return (
    <Notice
      tone="error"
      title={t(`photo.${problem}.title`, { megabytes: LIMITS.imageBytes / MEGABYTE })}
      detail={t(`photo.${problem}.detail`)}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1, flexShrink: 1 },
});
