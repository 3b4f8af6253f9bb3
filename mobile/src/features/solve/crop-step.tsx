import { cleanText, COSTS, LIMITS } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpendButton } from '../../account/spend-button.tsx';
import { useDevice } from '../../device/device.ts';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { FooterField, isTooLong } from '../../results/pictures/prompt.tsx';
import { conversationRoute } from '../../results/routes.ts';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { discardDraft, useDraft } from '../../storage/drafts.ts';
import { extensionOf, SCRATCH_FOLDER } from '../../storage/folders.ts';
import { useStorage } from '../../storage/storage.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { useReplaceScreen } from '../../ui/use-replace-screen.ts';
import { inPixels, WHOLE_PHOTO } from './crop.ts';
import { Cropper } from './cropper.tsx';
import { SOLVE_DRAFT } from './solve-draft.ts';
import { Stage } from './stage.tsx';

export function CropStep({ photo, onRetake }: { photo: Photo; onRetake: () => void }) {
  const { t } = useTranslation();
  const { files, photos } = useDevice();
  const storage = useStorage();
  const startJob = useStartJob();
  const replaceScreen = useReplaceScreen();
  const [{ crop, note }, update] = useDraft(SOLVE_DRAFT);
  const [sending, setSending] = useState(false);

  async function solve() {
    const itemId = randomUUID();
    const screen = conversationRoute(itemId);
    const part = `${SCRATCH_FOLDER}/${itemId}${extensionOf(photo.path)}`;
    const input = { parentId: null, text: cleanText(note), attachmentPath: part };
    setSending(true);
    try {
      const longestSide = LIMITS.imageLongestSide;
      await photos.redraw({ from: photo.path, to: part, longestSide, crop: inPixels(crop, photo) });
      if (!(await startJob({ tool: 'solve', input, itemId, screen }, COSTS.solve))) return;
      replaceScreen(screen);
      await discardDraft(storage, SOLVE_DRAFT);
    } finally {
      setSending(false);
      files.remove(part);
    }
  }

  return (
    <ToolScreen
      title={t('tools.solve')}
      footer={
        <>
          <FooterField
            label={t('solve.note')}
            value={note}
            onChangeText={(text) => update({ note: text })}
          />
          <SpendButton
            label={t('solve.start')}
            credits={COSTS.solve}
            disabled={sending || isTooLong(note)}
            onPress={solve}
          />
        </>
      }
    >
      <Text variant="caption" color="muted" centered style={styles.hint}>
        {t('solve.cropHint')}
      </Text>
      <Stage>
        {(room) => (
          <Cropper
            photo={photo}
            room={room}
            crop={crop}
            onChange={(moved) => update({ crop: moved })}
          />
        )}
      </Stage>
      <View style={styles.tools}>
        <Button kind="plain" small icon={RotateCcw} label={t('solve.retake')} onPress={onRetake} />
        <Button
          kind="plain"
          small
          icon={Maximize}
          label={t('solve.wholePhoto')}
          onPress={() => update({ crop: WHOLE_PHOTO })}
        />
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
