import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';

import { LockScreen } from './LockScreen';
import { WindowOverlay } from './WindowOverlay';
import { useLockState } from '../hooks/useLockState';
import { useIsAppLocked } from '../lockStatus';

/** Covers `children` without unmounting them, so that an open form keeps its input. */
export function AppLock({ children }: PropsWithChildren) {
  const { deviceLock } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const { isLocked, isCovered, requestUnlock } = useLockState(isEnabled);

  useEffect(() => {
    void deviceLock.setPreviewHidden(isEnabled);
  }, [deviceLock, isEnabled]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    useIsAppLocked.setState(true);
    return () => useIsAppLocked.setState(false);
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <LockScreen onUnlock={isLocked ? requestUnlock : undefined} />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
