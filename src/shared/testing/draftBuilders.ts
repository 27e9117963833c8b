import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/shared/api';

type Draft = Schemas['DraftRead'];

/** A pending text draft for a debt of 250.00 of an unknown customer, unless overridden. */
export function buildDraft(
  card: Partial<Draft['parsed']> = {},
  overrides: Partial<Draft> = {},
): Draft {
  return {
    id: randomUUID(),
    status: 'pending',
    channel: 'app',
    channelMessageId: randomUUID(),
    rawKind: 'text',
    rawText: 'Sam took 250',
    media: null,
    documentType: null,
    isProcessing: false,
    errorCode: null,
    errorDetail: null,
    parsed: {
      customerName: 'Sam',
      customerId: null,
      type: 'debt',
      category: null,
      paymentMethod: null,
      amount: '250.00',
      note: null,
      occurredOn: null,
      bank: null,
      number: null,
      dueDate: null,
      ...card,
    },
    calculation: null,
    chequeId: null,
    choices: [],
    suggestedCustomerIds: [],
    lines: [],
    lineCount: 0,
    mapping: null,
    needsMapping: false,
    preview: null,
    createdAt: '2025-01-01T08:00:00Z',
    ...overrides,
  };
}

export function buildDraftPage(items: Draft[]): Schemas['DraftPage'] {
  return { items, nextCursor: null, pendingCount: items.length };
}
