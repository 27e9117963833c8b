import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/shared/services';
import { useBusiness, useIsOwner, useSessionActions } from '@/shared/session';
import { Card, FieldFrame, Section, SegmentedControl } from '@/shared/ui';

import { PURCHASE_OUTCOMES, STORE_STATES, useFakeStore, type FakeStore } from './fakeBilling';

/** Sets the fake store's state, which the dev server follows, and the next purchase's outcome. */
export function FakeStoreControls() {
  const { apiUrl } = useServices();
  const { refreshProfile } = useSessionActions();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const { purchaseOutcome } = useFakeStore();
  const stateChange = useMutation({
    async mutationFn(state: FakeStore['state']) {
      useFakeStore.setState({ state });
      await fetch(`${apiUrl}/dev/businesses/${business.id}/subscription`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ status: state }),
      });
      await refreshProfile();
    },
  });

  if (!isOwner) return null;
  return (
    <Section title="Fake store">
      <Card>
        <FieldFrame label="Status" error={stateChange.error?.message}>
          <SegmentedControl
            accessibilityLabel="Status"
            options={STORE_STATES.map((value) => ({ value, label: value }))}
            value={business.subscriptionStatus}
            onChange={(state) => stateChange.mutate(state)}
          />
        </FieldFrame>
        <FieldFrame label="Purchase outcome">
          <SegmentedControl
            accessibilityLabel="Purchase outcome"
            options={PURCHASE_OUTCOMES.map((value) => ({ value, label: value }))}
            value={purchaseOutcome}
            onChange={(outcome) => useFakeStore.setState({ purchaseOutcome: outcome })}
          />
        </FieldFrame>
      </Card>
    </Section>
  );
}
