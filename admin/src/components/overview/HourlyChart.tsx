import type { HourlyCount } from '@elsesaid/domain';
import { formatNumber } from '../../format/formatCount';
import { formatClockTime } from '../../format/formatTime';
import { Card } from '../ui/Card';

const HOURS_PER_LABEL = 6;

/** The smallest even, round number that is at least `count`. */
function computeAxisMaximum(count: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(count / 2)));
  return Math.max(2, Math.ceil(count / step) * step);
}

export function HourlyChart({ title, hours }: { title: string; hours: HourlyCount[] }) {
  const counts = hours.map(({ count }) => count);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const axisMaximum = computeAxisMaximum(Math.max(...counts));
  return (
    <Card title={title} description={`${formatNumber(total)} in the last ${hours.length} hours`}>
      <div className="flex gap-3 pb-4 pr-2 pt-2 text-xs tabular-nums text-secondary">
        <div aria-hidden className="-my-2 flex shrink-0 flex-col justify-between text-right">
          {[axisMaximum, axisMaximum / 2, 0].map((tick) => (
            <span key={tick}>{formatNumber(tick)}</span>
          ))}
        </div>
        <div className="relative h-32 flex-1 border-y">
          <div className="absolute inset-x-0 top-1/2 border-t" />
          <ol aria-label={title} className="relative flex h-full gap-[3px]">
            {hours.map(({ startsAt, count }, index) => (
              <li key={startsAt} className="group relative flex flex-1 items-end whitespace-nowrap hover:bg-subtle">
                <span
                  className="w-full rounded-t-sm bg-primary"
                  style={{ height: count && `max(2px, ${(100 * count) / axisMaximum}%)` }}
                />
                <span className="pointer-events-none absolute -top-7 left-1/2 z-[1] -translate-x-1/2 rounded bg-sidebar px-1.5 py-1 text-white opacity-0 group-last:-translate-x-3/4 group-hover:opacity-100">
                  {formatNumber(count)} at {formatClockTime(startsAt)}
                </span>
                {(index + 1) % HOURS_PER_LABEL === 0 && (
                  <span aria-hidden className="absolute left-1/2 top-full mt-1.5 -translate-x-1/2">
                    {formatClockTime(startsAt)}
                  </span>
                )}
              </li>
            ))}
          </ol>
        </div>
      </div>
    </Card>
  );
}
