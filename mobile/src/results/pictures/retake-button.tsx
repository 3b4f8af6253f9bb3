import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { toolRoute } from '../routes.ts';

/** For a photo that could not be read, and so would fail again if it were retried. */
export function RetakeButton() {
  const { t } = useTranslation();
  const retake = () => router.replace(toolRoute('solve'));
  return <Button small icon={Camera} label={t('solve.retake')} onPress={retake} />;
}
