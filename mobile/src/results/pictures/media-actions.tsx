import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { safeFileName } from '../../exports/file-name.ts';
import { extensionOf, SCRATCH_FOLDER } from '../../storage/folders.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useToast } from '../../ui/toast.tsx';
import { ActionBar } from '../action-bar.tsx';
import { Charge } from '../job-outcome.tsx';
import { ReportButton } from '../report-button.tsx';
import type { MadeFile } from './made-file.ts';

/** What can be done with a result, and what it cost. `children` are its tool's own actions. */
export function MediaActions({ made, children }: { made: MadeFile; children?: ReactNode }) {
  const { t } = useTranslation();
  const { dialogs, files, permissions, photos } = useDevice();
  const toast = useToast();
  const [galleryDenied, setGalleryDenied] = useState(false);

  /** Named after its prompt. The job's id keeps two results of one prompt apart. */
  async function namedCopy(): Promise<string> {
    const title = safeFileName(made.input.prompt) || t(`tools.${made.tool}`);
    const path = `${SCRATCH_FOLDER}/${title} ${made.id.slice(0, 6)}${extensionOf(made.path)}`;
    await files.copyIn(files.uri(made.path), path);
    return files.uri(path);
  }

  async function saveToGallery() {
    // Not the named copy: Android's gallery finds no type for a name with a comma in it.
    const saved = await photos.saveToGallery(files.uri(made.path));
    setGalleryDenied(!saved);
    if (saved) toast(t('media.savedToGallery'));
  }

  async function saveToFolder() {
    if (await photos.saveToFolder(await namedCopy())) toast(t('media.savedToFolder'));
  }

  function openSettings() {
    setGalleryDenied(false);
    return permissions.openSettings();
  }

  return (
    <View>
      <ActionBar>
        <IconButton
          captioned
          icon={Download}
          label={t('media.save')}
          // The gallery takes no sound on iOS.
          onPress={made.tool === 'music' ? saveToFolder : saveToGallery}
        />
        <IconButton
          captioned
          icon={Share}
          label={t('media.share')}
          onPress={async () => dialogs.share(await namedCopy())}
        />
        {children}
        <ReportButton captioned job={made} />
      </ActionBar>
      {galleryDenied && (
        <Notice
          tone="warning"
          title={t('media.galleryDenied.title')}
          detail={t('media.galleryDenied.detail')}
        >
          <Button small label={t('permission.openSettings')} onPress={openSettings} />
        </Notice>
      )}
      <Charge result={made.result} />
    </View>
  );
}
