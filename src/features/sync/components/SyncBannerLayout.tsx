import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryProgressOverlay } from './HistoryProgressOverlay';
import { SyncBanner } from './SyncBanner';
import { useBannerContent } from '../hooks/useBannerContent';
import { useRefusalToast } from '../hooks/useRefusalToast';
import { useUploadNotices } from '../hooks/useUploadNotices';

/** Shows the sync status above `children`. A visible banner takes over the top safe area. */
export function SyncBannerLayout({ children }: PropsWithChildren) {
  const content = useBannerContent();
  const insets = useSafeAreaInsets();
  const top = content ? 0 : insets.top;
  const screenInsets = useMemo(() => ({ ...insets, top }), [insets, top]);
  useRefusalToast();
  useUploadNotices();

  return (
    <View style={styles.layout}>
      {content && <SyncBanner {...content} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {!content && <HistoryProgressOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
