import type { Cheque } from './rows';

/** `replaced` is bounced, with a replacement that is not cancelled. */
type ChequeState = Cheque['status'] | 'replaced' | 'cancelled';

export type ChequeStep =
  'update' | 'clear' | 'bounce' | 'undoBounce' | 'replace' | 'correct' | 'cancel';

/** The states that allow each step. See fixtures/cheque-examples.json. */
const TRANSITIONS: Record<ChequeStep, ChequeState[]> = {
  update: ['pending'],
  clear: ['pending'],
  bounce: ['pending'],
  undoBounce: ['bounced'],
  replace: ['bounced', 'replaced'],
  correct: ['pending', 'cleared'],
  cancel: ['pending', 'cleared', 'bounced'],
};

/** A cancelled cheque keeps its last `status`, which no longer describes it. */
export function getChequeState({ status, isCancelled, replacementCount }: Cheque): ChequeState {
  if (isCancelled) return 'cancelled';
  return replacementCount > 0 ? 'replaced' : status;
}

export function canTakeStep(cheque: Cheque, step: ChequeStep): boolean {
  return TRANSITIONS[step].includes(getChequeState(cheque));
}
