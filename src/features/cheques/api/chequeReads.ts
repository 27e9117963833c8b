import { getNameKey } from '@/shared/lib/customerSearch';
import { normalizeSearchText } from '@/shared/lib/search';
import {
  getChequeNumberKey,
  type Cheque,
  type Customer,
  type Entry,
  type LedgerReader,
} from '@/shared/outbox';

import { findDoubleCounted, listDoubleCounted } from '../model/duplicates';
import type { BankSample } from '../model/matching';

const PAGE_SIZE = 50;
const BANK_SAMPLE_SIZE = 100;

export type SettledStatus = Exclude<Cheque['status'], 'pending'>;
export type SettledCursor = Pick<Cheque, 'settledOn' | 'id'>;

const FIRST_CURSOR: SettledCursor = { settledOn: '9999-12-31', id: '' };

interface SettledFilter {
  status: SettledStatus;
  /** Each word must be in the cheque's `searchKey` or in the name of its customer. */
  search: string;
  customers: readonly Customer[];
}

export interface ChequeDetail {
  cheque: Cheque;
  /** Its payment, matching debt, bounce and fee, without those that are undone. */
  entries: Entry[];
  links: Record<'replacements' | 'replacedCheque' | 'correction' | 'duplicates', Cheque[]>;
}

/** Reads cleared or bounced cheques, the most recently settled first. */
export async function readSettledPage(
  ledger: LedgerReader,
  { status, search, customers }: SettledFilter,
  cursor: SettledCursor | null,
) {
  const { settledOn, id } = cursor ?? FIRST_CURSOR;
  const words = search
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter((word) => word !== '');
  const wordCondition =
    ' AND (instr(searchKey, ?) OR customerId IN (SELECT value FROM json_each(?)))';
  const wordParameters = words.flatMap((word) => {
    const matches = customers.filter((customer) => getNameKey(customer).includes(word));
    return [word, JSON.stringify(matches.map((customer) => customer.id))];
  });
  const items = await ledger.selectCheques(
    `WHERE status = ? AND NOT isCancelled AND (settledOn, id) < (?, ?)
     ${wordCondition.repeat(words.length)}
     ORDER BY settledOn DESC, id DESC LIMIT ${PAGE_SIZE}`,
    status,
    settledOn,
    id,
    ...wordParameters,
  );
  return { items, nextCursor: items[PAGE_SIZE - 1] ?? null };
}

export function readChequesByIds(ledger: LedgerReader, ids: readonly string[]): Promise<Cheque[]> {
  return ledger.selectCheques(
    'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY dueDate',
    JSON.stringify(ids),
  );
}

export async function readChequesByNumber(ledger: LedgerReader, number: string): Promise<Cheque[]> {
  if (number.trim() === '') return [];
  return ledger.selectCheques(
    'WHERE numberKey = ? AND NOT isCancelled',
    getChequeNumberKey(number),
  );
}

/** Reads the ids of the cheques that have one of `numbers` and may be counted twice. */
export async function readDuplicateIds(
  ledger: LedgerReader,
  numbers: readonly string[],
): Promise<Set<string>> {
  const numberKeys = JSON.stringify(numbers.map(getChequeNumberKey));
  const repeatedKeys = await ledger.selectRows<{ numberKey: string }>(
    `SELECT numberKey FROM cheques
     WHERE numberKey IN (SELECT value FROM json_each(?)) AND NOT isCancelled
     GROUP BY numberKey HAVING count(*) > 1`,
    numberKeys,
  );
  const cheques = await ledger.selectCheques(
    'WHERE numberKey IN (SELECT value FROM json_each(?))',
    JSON.stringify(repeatedKeys.map(({ numberKey }) => numberKey)),
  );
  return new Set(listDoubleCounted(cheques).map(({ id }) => id));
}

/** Reads the banks of the customer's cheques and of those that cleared last. */
export async function readBankSamples(
  ledger: LedgerReader,
  customerId: string,
): Promise<BankSample[]> {
  const selection = 'SELECT bank, customerId, settledOn FROM cheques WHERE NOT isCancelled';
  const limit = `LIMIT ${BANK_SAMPLE_SIZE}`;
  return [
    ...(await ledger.selectRows<BankSample>(
      `${selection} AND customerId = ? ${limit}`,
      customerId,
    )),
    ...(await ledger.selectRows<BankSample>(
      `${selection} AND status = 'cleared' ORDER BY settledOn DESC ${limit}`,
    )),
  ];
}

export async function readChequeDetail(
  ledger: LedgerReader,
  chequeId: string,
): Promise<ChequeDetail | null> {
  const cheque = await ledger.findCheque(chequeId);
  if (!cheque) return null;
  return {
    cheque,
    entries: await ledger.selectEntries('WHERE chequeId = ? AND undoneAt IS NULL', chequeId),
    links: {
      replacements: await ledger.selectCheques(
        'WHERE replacesChequeId = ? AND NOT isCancelled ORDER BY dueDate',
        chequeId,
      ),
      replacedCheque: await ledger.selectCheques('WHERE id = ?', cheque.replacesChequeId),
      correction: await ledger.selectCheques('WHERE correctsChequeId = ?', chequeId),
      duplicates: findDoubleCounted(await readChequesByNumber(ledger, cheque.number), cheque),
    },
  };
}
