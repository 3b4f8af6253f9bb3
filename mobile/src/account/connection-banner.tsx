import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../ui/notice.tsx';
import { space } from '../ui/theme.ts';
import { useConnection } from './use-account.ts';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const connection = useConnection();
  if (connection === 'online') return null;
  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t(`connection.${connection}`)}
        detail={t('connection.stillWorks')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
