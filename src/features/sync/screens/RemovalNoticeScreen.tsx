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

import { UnsentItemRows } from '../components/UnsentItemRows';
import { WriteRow } from '../components/WriteRow';
import { convertWrite, formatChangeList } from '../model/listedChange';

export function RemovalNoticeScreen({ membership }: { membership: EndedMembership }) {
  const { business, unsentWrites, unsentUploads, editCount } = membership;
  const { t } = useTranslation(['sync', 'common']);
  const { sharing } = useServices();
  const listContentStyle = useListContentStyle();
  const dismissal = useMutation({ mutationFn: useSessionActions().dismissEndedMembership });
  const changes = unsentWrites.map((write) => convertWrite(write, business.currency));
  const sharedLines = [
    formatChangeList(changes, business.currency),
    ...unsentUploads.map((content) => content.kind === 'text' && content.text),
  ].filter(Boolean);
  const share = useMutation({ mutationFn: () => sharing.shareText(sharedLines.join('\n')) });
  const error = dismissal.error ?? share.error;
  const count = unsentWrites.length + unsentUploads.length + editCount;
  const canShare = sharedLines.length > 0;

  return (
    <Screen>
      <FlatList
        tabIndex={0}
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
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={<UnsentItemRows membership={membership} />}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={unsentWrites.length} dividerInset="icon">
            <WriteRow write={item} business={business} />
          </CardRow>
        )}
      />
      <ScreenFooter>
        {error && <ErrorBanner error={error} />}
        {canShare && (
          <Button label={t('removal.share')} icon="share-outline" onPress={() => share.mutate()} />
        )}
        <Button
          label={t('common:continue')}
          variant={canShare ? 'tinted' : 'filled'}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredHeader: { flexGrow: 1 },
  footer: { marginTop: spacing.sm },
  banner: { marginBottom: spacing.sm },
});
