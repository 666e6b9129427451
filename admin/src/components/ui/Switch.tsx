import clsx from 'clsx';

interface SwitchProps {
  label: string;
  /** Names the thing switched, for screen readers, where several switches share `label`. */
  subject: string;
  isOn: boolean;
  isBusy: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, subject, isOn, isBusy, onChange }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={isOn}
      aria-label={`${label}: ${subject}`}
      aria-disabled={isBusy}
      onClick={() => isBusy || onChange(!isOn)}
      className="flex h-8 shrink-0 items-center gap-2 whitespace-nowrap rounded-lg text-[13px] aria-disabled:opacity-50"
    >
      <span className={clsx('w-9 rounded-full p-0.5 transition-colors', isOn ? 'bg-primary' : 'bg-outline')}>
        <span
          className={clsx(
            'block size-4 rounded-full bg-white motion-safe:transition-transform',
            isOn && 'translate-x-4',
          )}
        />
      </span>
      {label}
    </button>
  );
}
