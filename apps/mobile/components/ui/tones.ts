import type { ColorName } from '@/contexts/tokens';

/** What a colour says. Tailwind finds classes by reading source, so each is spelled out. */
export const tones = {
  default: { ink: 'ink', fill: 'ink', text: 'text-ink', wash: 'bg-field' },
  muted: { ink: 'muted', fill: 'muted', text: 'text-muted', wash: 'bg-field' },
  accent: { ink: 'accentInk', fill: 'accent', text: 'text-accent-ink', wash: 'bg-accent/15' },
  success: { ink: 'successInk', fill: 'success', text: 'text-success-ink', wash: 'bg-success/15' },
  caution: { ink: 'cautionInk', fill: 'caution', text: 'text-caution-ink', wash: 'bg-caution/15' },
  warning: { ink: 'warningInk', fill: 'warning', text: 'text-warning-ink', wash: 'bg-warning/15' },
  danger: { ink: 'dangerInk', fill: 'danger', text: 'text-danger-ink', wash: 'bg-danger/15' },
  onAccent: { ink: 'onAccent', fill: 'onAccent', text: 'text-on-accent', wash: 'bg-accent' },
  onDanger: { ink: 'onDanger', fill: 'onDanger', text: 'text-on-danger', wash: 'bg-danger' },
} satisfies Record<string, { ink: ColorName; fill: ColorName; text: string; wash: string }>;

export type Tone = keyof typeof tones;
