import type { Status } from '@/types/policy-types';
import palette from './palette.json';

export const PALETTE = palette;
export type Colour = keyof typeof palette.light;

export type Tone = 'brand' | 'good' | 'warn' | 'bad' | 'muted';

/** Spelled out in full, because Tailwind finds classes by reading the source. */
export const TONE_CLASSES: Record<Tone, { solid: string; tint: string }> = {
  brand: { solid: 'bg-accent', tint: 'bg-brand-tint' },
  good: { solid: 'bg-good', tint: 'bg-good-tint' },
  warn: { solid: 'bg-warn', tint: 'bg-warn-tint' },
  bad: { solid: 'bg-bad', tint: 'bg-bad-tint' },
  muted: { solid: 'bg-muted', tint: 'bg-field' },
};

export const STATUS_TONES: Record<Status, Tone> = {
  InForce: 'good',
  Lapsed: 'bad',
  PaidUp: 'warn',
  Matured: 'brand',
  Surrendered: 'muted',
  Closed: 'muted',
};
