import type { Draft } from '@/features/drafts';
import {
  buildCustomerRow,
  buildDraftPage,
  renderScreen,
  withRestartButton,
  type RenderOptions,
} from '@/shared/testing';

import type { Choice } from '../model/choices';
import { AssistantScreen } from '../screens/AssistantScreen';

export const ENTRY_ID = '6f1b3c1e-0000-4000-8000-000000000000';
export const APPROVE_ROUTE = 'POST /drafts/{id}/approve';
export const REJECT_ROUTE = 'POST /drafts/{id}/reject';
export const customer = buildCustomerRow({
  name: 'Sam Carter',
  balance: '100.00',
  limitAmount: '400.00',
});
export const customerId = customer.id;

export function renderCard(draft: Draft, options: RenderOptions = {}) {
  let pendingDrafts = [draft];
  function settleDraft() {
    pendingDrafts = [];
    return { id: ENTRY_ID, revision: 2 };
  }
  return renderScreen(withRestartButton(AssistantScreen), {
    customers: [customer],
    ...options,
    routes: {
      'GET /drafts': () => buildDraftPage(pendingDrafts),
      [APPROVE_ROUTE]: settleDraft,
      [REJECT_ROUTE]: settleDraft,
      ...options.routes,
    },
  });
}

export function buildChoice(
  field: Choice['field'],
  value: string,
  overrides: Partial<Choice> = {},
): Choice {
  return { field, value, calculation: null, box: null, ...overrides };
}
