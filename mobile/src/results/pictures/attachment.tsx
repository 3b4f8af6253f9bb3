import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { space } from '../../ui/theme.ts';
import { PhotoSources } from './photo-sources.tsx';
import { PhotoThumbnail } from './photo-thumbnail.tsx';
import { usePhotoPicker, type PhotoSlot } from './use-photo-picker.ts';

interface AttachmentProps {
  attachment: ReturnType<typeof useAttachment>;
}

/** The photo of a question that is being written. */
export function useAttachment(slot: PhotoSlot) {
  const [choosing, setChoosing] = useState(false);
  const picker = usePhotoPicker({
    ...slot,
    onChange(photo) {
      setChoosing(false);
      slot.onChange(photo);
    },
  });
  return { picker, choosing, setChoosing };
}

export function AttachButton({ attachment: { choosing, setChoosing } }: AttachmentProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ImagePlus}
      label={t('photo.attach')}
      color={choosing ? 'accent' : 'text'}
      aria-expanded={choosing}
      onPress={() => setChoosing(!choosing)}
    />
  );
}

export function AttachmentPanel({ attachment: { picker, choosing } }: AttachmentProps) {
  if (picker.path === null && !choosing) return null;
  return (
    <View style={styles.panel}>
      {picker.path !== null && <PhotoThumbnail path={picker.path} onRemove={picker.remove} />}
      {choosing && <PhotoSources picker={picker} small />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm, padding: space.xs } });
