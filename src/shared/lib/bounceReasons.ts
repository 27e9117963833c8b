import { i18n } from '@/shared/i18n';

/** The codes that the app stores. The API also accepts a reason as free text. */
export const BOUNCE_REASONS = ['no_funds', 'stopped', 'account_closed', 'written_wrongly'] as const;

export type BounceReason = (typeof BOUNCE_REASONS)[number];

export function formatBounceReason(reason: string): string {
  const code = BOUNCE_REASONS.find((knownReason) => knownReason === reason);
  return code ? i18n.t(`cheques:bounce.reasons.${code}`) : reason;
}
