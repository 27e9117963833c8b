import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '@/shared/lib/dates';
import type { Cheque, ChequeFields, Entry } from '@/shared/outbox/model';
import type { LocalFile } from '@/shared/services';

export type TabParamList = {
  Ledger: undefined;
  Cheques: undefined;
  Assistant: undefined;
  Activity: undefined;
  Settings: undefined;
};

/** `refusedClientId` opens a form on a refused write, to correct it under the same client id. */
export type StackParamList = {
  SignIn: undefined;
  ContactEntry: { channel: 'email' | 'phone' };
  CodeEntry: { contact: string };

  Join: undefined;
  BusinessSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; initialName?: string; refusedClientId?: string };
  MergeCustomers: { customerId: string; otherCustomerId?: string };
  /** With `correctedEntry`, the form starts with that entry's values and replaces it. */
  QuickEntry: {
    customerId: string;
    type?: 'debt' | 'payment';
    correctedEntry?: Entry;
    refusedClientId?: string;
  };
  EntryDetail: { entryId: string };
  /** `line` names one figure of the Daybook. Without it, every line is listed. */
  DaybookEntries: { date: CalendarDate; line?: string; memberId?: string };
  ChequeForm: {
    customerId?: string;
    bouncedCheque?: Cheque;
    refusedClientId?: string;
    /** From the cheque that was saved just before. */
    keptValues?: Pick<ChequeFields, 'occurredOn' | 'alreadyDeducted'>;
  };
  /** `photo` belongs to the first cheque. */
  ChequeSeries: {
    firstCheque: ChequeFields;
    chequeCount: number;
    replacesChequeId?: string;
    photo?: LocalFile;
  };
  ChequeDetail: { chequeId: string };
  ChequeCorrection: { cheque: Cheque };
  ChequeBounce: { cheque: Cheque };
  ChequeEndorsement: { cheque: Cheque };
  Reminder: { customerId: string };
  Collection: undefined;
  MissingPhones: undefined;
  CustomerPhone: { customerId: string };
  Promise: { customerId: string };
  StatementPdf: { customerId: string };
  PaymentInstructions: undefined;
  Import: undefined;
  ImportReview: { draftId: string };
  WhatsAppLink: undefined;
  Backup: undefined;
  Insights: undefined;
  PeriodReport: { month: string } | undefined;
  AgeingBucket: { index: 0 | 1 | 2 | 3 };
  Sync: undefined;
  Paywall: undefined;
  /** Without `member`, it renames the business. */
  Rename: { member?: { id: string; displayName: string } };
  Profile: undefined;
  Invitations: undefined;
  AddContact: { channel: 'email' | 'phone' };
  DeleteAccount: undefined;
  Team: undefined;
  InvitationForm: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() by declaration merging
    interface RootParamList extends StackParamList {}
  }
}
