import clsx from 'clsx';
import type { ReactNode } from 'react';

const TONE_CLASSES = {
  neutral: 'bg-subtle text-body',
  info: 'bg-primary-tint text-primary-strong',
  success: 'bg-success-tint text-success',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
  sympathetic: 'bg-sympathetic-tint text-sympathetic',
  critical: 'bg-critical-tint text-critical',
  dismissive: 'bg-dismissive-tint text-dismissive',
};
export type Tone = keyof typeof TONE_CLASSES;

export interface PillProps {
  tone?: Tone;
  children: ReactNode;
}

export function Pill({ tone = 'neutral', children }: PillProps) {
  return (
    <span
      className={clsx(
        'inline-block whitespace-nowrap rounded-full px-2.5 py-0.5 text-xs font-medium',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}
