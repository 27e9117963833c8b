import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '@/shared/lib/money';

/** In whole units. Each step's half is a whole number too, for the middle grid line. */
const SCALE_STEPS = [10, 12, 16, 20, 30, 40, 50, 60, 80];

/** Returns the smallest round amount that is at least `maxAmount`. */
export function getScaleMaximum(maxAmount: MinorUnits): MinorUnits {
  for (let multiplier = MINOR_UNITS_PER_UNIT; ; multiplier *= 10) {
    const step = SCALE_STEPS.find((candidate) => candidate * multiplier >= maxAmount);
    if (step) return step * multiplier;
  }
}

/** Splits `amount` into a short number and its magnitude, such as 1.5 and `thousands`. */
export function abbreviateAmount(amount: MinorUnits) {
  const units = amount / MINOR_UNITS_PER_UNIT;
  if (units >= 1e9) return { value: units / 1e9, magnitude: 'billions' } as const;
  if (units >= 1e6) return { value: units / 1e6, magnitude: 'millions' } as const;
  if (units >= 1e3) return { value: units / 1e3, magnitude: 'thousands' } as const;
  return { value: units, magnitude: 'units' } as const;
}
