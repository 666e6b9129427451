import { type JobRun, SECOND_MS } from '@elsesaid/domain';
import type { ColumnDef } from '@tanstack/react-table';
import { Clock } from 'lucide-react';
import { Age } from '../ui/Age';
import { Card } from '../ui/Card';
import { SortableTable } from '../ui/SortableTable';
import { EmptyPanel } from '../ui/EmptyPanel';
import { Pill } from '../ui/Pill';

const splitCamelCase = (name: string) => name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

const COLUMNS: ColumnDef<JobRun>[] = [
  {
    header: 'Job',
    cell: ({ row: { original: run } }) => (
      <>
        <p className="font-medium text-heading first-letter:uppercase">{splitCamelCase(run.name)}</p>
        <p
          title={run.error ?? undefined}
          className={run.error ? 'line-clamp-3 text-[13px] text-danger' : 'text-[13px] text-secondary'}
        >
          {run.error ?? `Took ${(run.durationMs / SECOND_MS).toFixed(1)} s`}
        </p>
      </>
    ),
  },
  { header: 'Last run', cell: ({ row }) => <Age time={row.original.startedAt} /> },
  {
    header: 'Result',
    cell: ({ row }) => (row.original.error ? <Pill tone="danger">Failed</Pill> : <Pill tone="success">Done</Pill>),
  },
];

export function JobsCard({ jobRuns }: { jobRuns: JobRun[] }) {
  return (
    <Card isFlush title="Scheduled jobs">
      <SortableTable
        label="Scheduled jobs"
        columns={COLUMNS}
        rows={jobRuns}
        getRowId={({ name }) => name}
        emptyState={
          <EmptyPanel icon={Clock} title="No job has run yet" message="Each job is listed here after its first run." />
        }
      />
    </Card>
  );
}
