import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDevice } from '../device/device.ts';
import type { Permission } from '../device/permissions.ts';
import { Button } from '../ui/button.tsx';
import { Notice } from '../ui/notice.tsx';

/** `status` is known once `request` has been called, and follows a change made in system settings. */
export function usePermission(permission: Permission) {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<'unknown' | 'granted' | 'denied'>('unknown');

  const request = useCallback(async () => {
    const granted = await permissions.request(permission);
    setStatus(granted ? 'granted' : 'denied');
    return granted;
  }, [permissions, permission]);

  useEffect(() => {
    if (status !== 'denied') return;
    async function lookAgain() {
      if (await permissions.isGranted(permission)) setStatus('granted');
    }
    const subscription = AppState.addEventListener('change', () => void lookAgain());
    return () => subscription.remove();
  }, [permissions, permission, status]);

  return { status, request };
}

export function PermissionNotice({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  return (
    <Notice
      tone="warning"
      icon={permission === 'camera' ? CameraOff : MicOff}
      title={t(`permission.${permission}.title`)}
      detail={t(`permission.${permission}.detail`)}
    >
      <Button small label={t('permission.openSettings')} onPress={permissions.openSettings} />
    </Notice>
  );
}
