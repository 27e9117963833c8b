export const REMINDER_TONES = ['friendly', 'neutral', 'formal'] as const;
