import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoPreview } from '@/features/media';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, Card, Divider, Text } from '@/shared/ui';
import { getUploadFile, usePendingPhotos } from '@/shared/uploads';

import { RefusalReason } from './RefusalReason';
import { WriteRow } from './WriteRow';
import { useRefusalContext } from '../hooks/useRefusalContext';
import { useRefusedWriteActions } from '../hooks/useRefusedWriteActions';
import { canCorrect, canRetry } from '../model/refusalRules';
import type { RefusedGroup } from '../model/refusedGroups';

const PHOTO_HEIGHT = 96;

export function RefusedGroupCard({ group }: { group: RefusedGroup }) {
  const { t } = useTranslation(['sync', 'common']);
  const business = useBusiness();
  const context = useRefusalContext();
  const photo = usePendingPhotos(group.write.clientId).at(-1);
  const { retryGroups, correctGroup, dismissGroup } = useRefusedWriteActions();

  return (
    <Card isPadded={false} style={styles.card}>
      <WriteRow write={group.write} business={business} />
      <View style={styles.details}>
        {photo && <PhotoPreview uri={getUploadFile(photo).uri} height={PHOTO_HEIGHT} />}
        <RefusalReason write={group.write} />
        <ButtonRow>
          {canRetry(group, context) && (
            <Button
              label={t('common:retry')}
              variant="tinted"
              size="small"
              onPress={() => retryGroups([group])}
            />
          )}
          {canCorrect(group) && (
            <Button
              label={t('refused.correct')}
              variant="tinted"
              size="small"
              onPress={() => correctGroup(group)}
            />
          )}
          <Button
            label={t('common:dismiss')}
            variant="tinted"
            tone="neutral"
            size="small"
            onPress={() => dismissGroup(group)}
          />
        </ButtonRow>
      </View>
      {group.dependents.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="textSecondary" style={styles.dependentsTitle}>
            {t('refused.dependents')}
          </Text>
          {group.dependents.map((write) => (
            <WriteRow key={write.clientId} write={write} business={business} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  dependentsTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
