import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useServices } from '@/shared/services';
import { useSessionActions, type EndedMembership } from '@/shared/session';
import { spacing } from '@/shared/theme';
import {
  Banner,
  Button,
  CardRow,
  EmptyState,
  ErrorBanner,
  Screen,
  ScreenFooter,
  useListContentStyle,
} from '@/shared/ui';

import { WriteRow } from '../components/WriteRow';
import { formatWriteList } from '../model/formatWriteList';

export function RemovalNoticeScreen({ membership }: { membership: EndedMembership }) {
  const { business, unsentWrites } = membership;
  const { t } = useTranslation(['sync', 'common']);
  const { sharing } = useServices();
  const listContentStyle = useListContentStyle();
  const dismissal = useMutation({ mutationFn: useSessionActions().dismissEndedMembership });
  const share = useMutation({
    mutationFn: () => sharing.shareText(formatWriteList(unsentWrites, business.currency, t)),
  });
  const error = dismissal.error ?? share.error;
  const count = unsentWrites.length;

  return (
    <Screen>
      <FlatList
        data={unsentWrites}
        keyExtractor={(write) => write.clientId}
        contentContainerStyle={listContentStyle}
        ListHeaderComponentStyle={count === 0 && styles.centeredHeader}
        ListHeaderComponent={
          <>
            <EmptyState
              icon="person-remove-outline"
              tone="warning"
              title={t('removal.title', { business: business.name })}
              message={t('removal.message')}
            />
            {count > 0 && (
              <Banner
                tone="warning"
                title={t('removal.unsent', { count })}
                message={t('removal.unsentMessage')}
                style={styles.banner}
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={count} dividerInset="icon">
            <WriteRow write={item} business={business} />
          </CardRow>
        )}
      />
      <ScreenFooter>
        {error && <ErrorBanner error={error} />}
        {count > 0 && (
          <Button label={t('removal.share')} icon="share-outline" onPress={() => share.mutate()} />
        )}
        <Button
          label={t('common:continue')}
          variant={count > 0 ? 'tinted' : 'filled'}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredHeader: { flexGrow: 1 },
  banner: { marginBottom: spacing.sm },
});
