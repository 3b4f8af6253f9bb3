import { siteOf } from '@multitool/contract/markdown';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import type { BrowserControls, PageState } from '../../device/web.tsx';
import { useSavedItem } from '../../results/item-screen.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { UNMIRRORED } from '../../ui/direction.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollColumn } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';

/** The route names a saved source and not an address, so a link from outside can open no page here. */
export function BrowserScreen() {
  const { id, source } = useLocalSearchParams<{ id?: string; source?: string }>();
  const report = useSavedItem<'research'>(id ?? '');
  const citations = report?.item.tool === 'research' ? report.job?.result?.output?.citations : [];
  const url = citations?.find(({ index }) => String(index) === source)?.url;
  return url && siteOf(url) ? <Browsing start={url} /> : <Screen title="" />;
}

const opening = (url: string): PageState => ({ url, loading: true, canGoBack: false });

function Browsing({ start }: { start: string }) {
  const { t } = useTranslation();
  const { webViews } = useDevice();
  const controls = useRef<BrowserControls>(null);
  const [visit, setVisit] = useState({ url: start, count: 0, failed: false });
  const [page, setPage] = useState(opening(start));

  // In a new view, since one whose first page failed has nothing to load again.
  function reload() {
    setVisit({ url: page.url, count: visit.count + 1, failed: false });
    setPage(opening(page.url));
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <IconButton
        mirrors
        icon={ChevronLeft}
        label={t('browser.back')}
        disabled={!page.canGoBack || visit.failed}
        onPress={() => controls.current?.goBack()}
      />
      <Card style={styles.address}>
        {page.loading && !visit.failed && <ActivityIndicator aria-label={t('common.loading')} />}
        <Text
          aria-label={t('browser.address', { address: page.url })}
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={[styles.url, UNMIRRORED]}
        >
          {page.url}
        </Text>
      </Card>
      <IconButton icon={RotateCw} label={t('browser.reload')} onPress={reload} />
      <IconButton
        icon={ExternalLink}
        label={t('browser.openOutside')}
        onPress={() => Linking.openURL(page.url)}
      />
    </View>
  );

  return (
    <Screen title={siteOf(page.url) ?? ''} footer={toolbar}>
      {visit.failed ? (
        <ScrollColumn>
          <Notice
            tone="warning"
            title={t('browser.failed.title')}
            detail={t('browser.failed.detail')}
          >
            <Button small label={t('common.retry')} onPress={reload} />
          </Notice>
        </ScrollColumn>
      ) : (
        <webViews.Browser
          key={visit.count}
          ref={controls}
          url={visit.url}
          onChange={setPage}
          onFail={() => setVisit({ ...visit, failed: true })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  url: { flex: 1, writingDirection: 'ltr' },
});
