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

export function MemberNavigator() {
  const isOwner = useIsOwner();
  useReceiptRecovery();
  useLimitNotice();
  useCaptureRecovery();

  return (
    <SyncBannerLayout>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
        <Stack.Screen name="QuickEntry" component={QuickEntryScreen} options={SHEET_OPTIONS} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="DaybookEntries" component={DaybookEntriesScreen} />
        <Stack.Screen name="ChequeForm" component={ChequeFormScreen} />
        <Stack.Screen name="ChequeSeries" component={ChequeSeriesScreen} />
        <Stack.Screen name="ChequeDetail" component={ChequeDetailScreen} />
        <Stack.Screen name="ChequeCorrection" component={ChequeCorrectionScreen} />
        <Stack.Screen name="ChequeBounce" component={ChequeBounceScreen} options={SHEET_OPTIONS} />
        <Stack.Screen
          name="ChequeEndorsement"
          component={ChequeEndorsementScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen name="Reminder" component={ReminderScreen} />
        <Stack.Screen name="Collection" component={CollectionScreen} />
        <Stack.Screen name="MissingPhones" component={MissingPhonesScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="CustomerPhone" component={CustomerPhoneScreen} />
          <Stack.Screen name="Promise" component={PromiseScreen} />
          <Stack.Screen name="StatementPdf" component={StatementPdfScreen} />
        </Stack.Group>
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="AddContact" component={AddContactScreen} />
        <Stack.Screen name="Invitations" component={InvitationsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Rename" component={RenameScreen} options={SHEET_OPTIONS} />
        {isOwner && (
          <Stack.Group>
            <Stack.Screen name="MergeCustomers" component={MergeCustomersScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="PeriodReport" component={PeriodReportScreen} />
            <Stack.Screen name="AgeingBucket" component={AgeingBucketScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
            <Stack.Screen name="WhatsAppLink" component={WhatsAppLinkScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="PaymentInstructions" component={PaymentInstructionsScreen} />
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen name="InvitationForm" component={InvitationFormScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </SyncBannerLayout>
  );
}
