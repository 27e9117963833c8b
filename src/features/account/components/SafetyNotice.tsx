import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMergeOffer } from '@/features/customers';
import { useLedgerQuery } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { ActionMenu, Banner } from '@/shared/ui';

import { useContacts } from '../api/contactQueries';

const MIN_ENTRY_COUNT = 10;

/** Offers a second way to sign in and backups, once the books are worth keeping. */
export function SafetyNotice({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const needsBackups = useBusiness().backupFrequency === 'off';
  const needsSecondMethod = useContacts().data?.length === 1;
  const { data: entries } = useLedgerQuery(['firstEntries'], (ledger) =>
    ledger.selectEntries('LIMIT ?', MIN_ENTRY_COUNT),
  );
  const hasMergeOffer = useMergeOffer() !== undefined;
  const isDue =
    entries?.length === MIN_ENTRY_COUNT && (needsBackups || needsSecondMethod) && !hasMergeOffer;

  // It is inserted only while the screen is covered, so that no row moves under a finger.
  const [wasDueOnBlur, setWasDueOnBlur] = useState(false);
  useEffect(
    () => navigation.addListener('blur', () => setWasDueOnBlur(isDue)),
    [navigation, isDue],
  );

  if (!isDue || !wasDueOnBlur) return null;
  return (
    <>
      <Banner
        onDismiss={onDismiss}
        tone="info"
        icon="shield-checkmark-outline"
        message={t('safety.title')}
        action={{ label: t('safety.action'), onPress: () => setIsMenuOpen(true) }}
      />
      <ActionMenu
        isVisible={isMenuOpen}
        title={t('safety.title')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'key-outline',
            label: t('safety.signIn'),
            description: t('methodsHint'),
            onPress: () => navigation.navigate('Profile'),
          },
          {
            icon: 'cloud-download-outline',
            label: t('safety.backups'),
            description: t('safety.backupsHint'),
            onPress: () => navigation.navigate('Backup'),
          },
        ]}
      />
    </>
  );
}
