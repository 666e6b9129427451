import type { Framing } from '@elsesaid/domain';

export const FRAMING_LABELS: Record<Framing, string> = {
  neutral: 'Neutral',
  sympathetic: 'Sympathetic',
  critical: 'Critical',
  alarmist: 'Alarmist',
  dismissive: 'Dismissive',
};
