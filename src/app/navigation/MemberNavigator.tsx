import { AddContactScreen, ProfileScreen } from '@/features/account';
import { WhatsAppLinkScreen } from '@/features/assistant';
import { BackupScreen } from '@/features/backups';
import { PaywallScreen, useReceiptRecovery } from '@/features/billing';
import {
  ChequeBounceScreen,
  ChequeCorrectionScreen,
  ChequeDetailScreen,
  ChequeEndorsementScreen,
  ChequeFormScreen,
  ChequeSeriesScreen,
} from '@/features/cheques';
import { MergeCustomersScreen } from '@/features/customers';
import { DaybookEntriesScreen } from '@/features/daybook';
import { useLimitNotice } from '@/features/entries';
import { ImportReviewScreen, ImportScreen } from '@/features/imports';
import { AgeingBucketScreen, InsightsScreen, PeriodReportScreen } from '@/features/insights';
import {
  CustomerDetailScreen,
  CustomerFormScreen,
  EntryDetailScreen,
  QuickEntryScreen,
} from '@/features/ledger';
import { useCaptureRecovery } from '@/features/media';
import {
  CollectionScreen,
  CustomerPhoneScreen,
  MissingPhonesScreen,
  PromiseScreen,
  ReminderScreen,
  StatementPdfScreen,
} from '@/features/reminders';
import { DeleteAccountScreen, PaymentInstructionsScreen, RenameScreen } from '@/features/settings';
import { SyncBannerLayout, SyncScreen } from '@/features/sync';
import { InvitationFormScreen, InvitationsScreen, TeamScreen } from '@/features/team';
import { useIsOwner } from '@/shared/session';

import { SCREEN_OPTIONS, SHEET_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** With `getComponent`, a screen's module runs when the screen is first opened. */
export function MemberNavigator() {
  const isOwner = useIsOwner();
  useReceiptRecovery();
  useLimitNotice();
  useCaptureRecovery();

  return (
    <SyncBannerLayout>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        <Stack.Screen name="CustomerDetail" getComponent={() => CustomerDetailScreen} />
        <Stack.Screen name="CustomerForm" getComponent={() => CustomerFormScreen} />
        <Stack.Screen
          name="QuickEntry"
          getComponent={() => QuickEntryScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen name="EntryDetail" getComponent={() => EntryDetailScreen} />
        <Stack.Screen name="DaybookEntries" getComponent={() => DaybookEntriesScreen} />
        <Stack.Screen name="ChequeForm" getComponent={() => ChequeFormScreen} />
        <Stack.Screen name="ChequeSeries" getComponent={() => ChequeSeriesScreen} />
        <Stack.Screen name="ChequeDetail" getComponent={() => ChequeDetailScreen} />
        <Stack.Screen name="ChequeCorrection" getComponent={() => ChequeCorrectionScreen} />
        <Stack.Screen
          name="ChequeBounce"
          getComponent={() => ChequeBounceScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen
          name="ChequeEndorsement"
          getComponent={() => ChequeEndorsementScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen name="Reminder" getComponent={() => ReminderScreen} />
        <Stack.Screen name="Collection" getComponent={() => CollectionScreen} />
        <Stack.Screen name="MissingPhones" getComponent={() => MissingPhonesScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="CustomerPhone" getComponent={() => CustomerPhoneScreen} />
          <Stack.Screen name="Promise" getComponent={() => PromiseScreen} />
          <Stack.Screen name="StatementPdf" getComponent={() => StatementPdfScreen} />
        </Stack.Group>
        <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
        <Stack.Screen name="AddContact" getComponent={() => AddContactScreen} />
        <Stack.Screen name="Invitations" getComponent={() => InvitationsScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Rename" getComponent={() => RenameScreen} options={SHEET_OPTIONS} />
        {isOwner && (
          <Stack.Group>
            <Stack.Screen name="MergeCustomers" getComponent={() => MergeCustomersScreen} />
            <Stack.Screen name="Insights" getComponent={() => InsightsScreen} />
            <Stack.Screen name="PeriodReport" getComponent={() => PeriodReportScreen} />
            <Stack.Screen name="AgeingBucket" getComponent={() => AgeingBucketScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="ImportReview" getComponent={() => ImportReviewScreen} />
            <Stack.Screen name="WhatsAppLink" getComponent={() => WhatsAppLinkScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen
              name="PaymentInstructions"
              getComponent={() => PaymentInstructionsScreen}
            />
            <Stack.Screen name="Team" getComponent={() => TeamScreen} />
            <Stack.Screen name="InvitationForm" getComponent={() => InvitationFormScreen} />
            <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </SyncBannerLayout>
  );
}
