import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { Section } from '../../ui/section.tsx';
import { space } from '../../ui/theme.ts';

export function DayHeading({ time }: { time: string }) {
  const { t } = useTranslation();
  const format = useFormat();

  function day(): string {
    if (isToday(time)) return t('history.today');
    return isYesterday(time) ? t('history.yesterday') : format.date(time);
  }

  return (
    <View style={styles.heading}>
      <Section title={day()} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md, paddingBottom: space.sm } });
