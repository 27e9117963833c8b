import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/shared/api/generated';

import { fetchSignInCode } from '../../dev/devMessages';

export type Schemas = components['schemas'];

export interface Account {
  contact: string;
  token: string;
  api: Client<paths>;
}

const TIME_ZONE = 'Asia/Jerusalem';

const MILLISECONDS_PER_DAY = 86_400_000;

export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`url=${response.url} status=${response.status} body=${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Returns the business's date `dayOffset` days from today. */
export function getDate(dayOffset = 0): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
  return new Date(Date.parse(today) + dayOffset * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function generateEmail(): string {
  return `${randomUUID()}@dueleaf.example`;
}

export async function signIn(apiUrl: string, contact = generateEmail()): Promise<Account> {
  const anonymousApi = createClient<paths>({ baseUrl: apiUrl });
  await unwrapResponse(anonymousApi.POST('/auth/code', { body: { contact } }));
  const code = await fetchSignInCode(apiUrl, contact);
  const { token } = await unwrapResponse(
    anonymousApi.POST('/auth/verify', { body: { contact, code } }),
  );
  const headers = { Authorization: `Bearer ${token}` };
  return { contact, token, api: createClient<paths>({ baseUrl: apiUrl, headers }) };
}

export async function createOwner(
  apiUrl: string,
  fields: Partial<Schemas['BusinessCreate']> = {},
): Promise<Account> {
  const owner = await signIn(apiUrl);
  const body = {
    name: 'Nur Hardware',
    currency: 'ILS',
    timezone: TIME_ZONE,
    language: 'en',
    displayName: 'Nabil',
    ...fields,
  } as const;
  await unwrapResponse(owner.api.POST('/business', { body }));
  return owner;
}

export async function createCustomer(
  { api }: Account,
  fields: Omit<Schemas['CustomerCreate'], 'clientId'>,
): Promise<string> {
  const body = { clientId: randomUUID(), ...fields };
  return (await unwrapResponse(api.POST('/customers', { body }))).id;
}

/** Records a debt dated today, unless `fields` says otherwise. */
export async function createEntry(
  { api }: Account,
  customerId: string,
  amount: string,
  fields: Partial<Schemas['EntryCreate']> = {},
): Promise<string> {
  const body = {
    clientId: randomUUID(),
    customerId,
    amount,
    type: 'debt',
    occurredOn: getDate(),
    ...fields,
  } as const;
  return (await unwrapResponse(api.POST('/entries', { body }))).id;
}

/** Creates a customer with one debt dated today, and returns the customer's id. */
export async function createDebtor(
  account: Account,
  name: string,
  amount: string,
): Promise<string> {
  const customerId = await createCustomer(account, { name });
  await createEntry(account, customerId, amount);
  return customerId;
}

export async function createCheque(
  { api }: Account,
  customerId: string,
  amount: string,
  fields: Partial<Schemas['ChequeCreate']> = {},
): Promise<string> {
  const body = {
    clientId: randomUUID(),
    customerId,
    amount,
    bank: 'Hapoalim',
    number: '000417',
    dueDate: getDate(30),
    occurredOn: getDate(),
    ...fields,
  };
  return (await unwrapResponse(api.POST('/cheques', { body }))).id;
}

export function fetchLedger({ api }: Account) {
  return unwrapResponse(api.GET('/ledger'));
}

/** Returns the balance of the business's only customer. */
export async function fetchBalance(account: Account): Promise<string | undefined> {
  return (await fetchLedger(account)).customers[0]?.balance;
}

export async function fetchEntries({ api }: Account, customerId: string) {
  const params = { path: { id: customerId } };
  return (await unwrapResponse(api.GET('/customers/{id}/history', { params }))).items;
}

export async function fetchStatementUrl({ api }: Account, customerId: string): Promise<string> {
  const params = { path: { id: customerId } };
  return (await unwrapResponse(api.GET('/customers/{id}/statement-link', { params }))).url;
}
