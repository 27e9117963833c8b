export interface DeviceContact {
  /** Empty if the contact has neither a name nor a company. */
  name: string;
  /** Each `number` is as it was typed into the address book. */
  phones: { number: string; label: string }[];
}

export interface Contacts {
  /** Resolves to null if the user cancels. It needs no permission. */
  pickContact(): Promise<DeviceContact | null>;
}
