import { formatAge, formatDateTime } from '../../format/formatTime';

export function Age({ time }: { time: number }) {
  return (
    <time dateTime={new Date(time).toISOString()} title={formatDateTime(time)} className="whitespace-nowrap">
      {formatAge(time)}
    </time>
  );
}
