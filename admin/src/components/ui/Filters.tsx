import clsx from 'clsx';
import { Search } from 'lucide-react';

const MAX_SEARCH_LENGTH = 200;

interface FilterProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: FilterProps) {
  return (
    <div className="relative min-w-48 flex-1">
      <Search aria-hidden size={16} className="absolute left-3 top-3 text-secondary" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="h-10 w-full rounded-lg border border-outline bg-white pl-9 pr-3 text-heading placeholder:text-secondary focus-visible:outline-offset-0"
      />
    </div>
  );
}

/** `options` maps each value to its label. */
export function Segments({ label, value, onChange, options }: FilterProps & { options: Record<string, string> }) {
  return (
    <div role="group" aria-label={label} className="inline-flex h-10 shrink-0 gap-1 rounded-lg bg-line p-1">
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <button
          key={optionValue}
          type="button"
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
          className={clsx(
            'whitespace-nowrap rounded-md px-3 font-medium',
            optionValue === value ? 'bg-white text-heading shadow-sm' : 'hover:text-heading',
          )}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}
