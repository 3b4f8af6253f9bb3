import { useIsFocused } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice, usePermission } from '../../results/permission.tsx';
import { PickerProblem } from '../../results/pictures/photo-sources.tsx';
import type { PhotoPicker } from '../../results/pictures/use-photo-picker.ts';
import { ToolIntro } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Stage } from './stage.tsx';
import { Viewfinder } from './viewfinder.tsx';

export function CameraStep({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const { status, request } = usePermission('camera');
  const live = useIsFocused() && status === 'granted';
  const [broken, setBroken] = useState(false);
  useEffect(() => void request(), [request]);

  if (status !== 'denied' && !broken) {
    return (
      <ToolScreen
        title={t('tools.solve')}
        footer={picker.problem && <PickerProblem picker={picker} />}
      >
        <Stage>
          {(size) =>
            live && <Viewfinder size={size} picker={picker} onFailure={() => setBroken(true)} />
          }
        </Stage>
      </ToolScreen>
    );
  }

  return (
    <ToolScreen
      title={t('tools.solve')}
      footer={
        <Button
          icon={Images}
          label={t('photo.gallery')}
          busy={picker.busyWith !== null}
          onPress={() => picker.pick('gallery')}
        />
      }
    >
      <ScrollColumn>
        <ToolIntro tool="solve" />
        <PickerProblem picker={picker} />
        {broken ? (
          <Notice tone="warning" title={t('solve.noCamera')} />
        ) : (
          <PermissionNotice permission="camera" />
        )}
      </ScrollColumn>
    </ToolScreen>
  );
}
