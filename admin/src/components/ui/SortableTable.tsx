import { type ColumnDef, flexRender, getCoreRowModel, getSortedRowModel, useReactTable } from '@tanstack/react-table';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';

const SORT_STATES = {
  asc: { Icon: ArrowUp, ariaSort: 'ascending' },
  desc: { Icon: ArrowDown, ariaSort: 'descending' },
  none: { Icon: ChevronsUpDown, ariaSort: undefined },
} as const;

// The first column takes the spare width and wraps; the others are as wide as their content.
const CELL_CLASSES = 'whitespace-nowrap px-4 py-3 first:w-full first:whitespace-normal first:pl-6 last:pr-6';

interface SortableTableProps<Row> {
  label: string;
  /** A column with an accessor can be sorted. */
  columns: ColumnDef<Row>[];
  rows: Row[];
  getRowId: (row: Row) => string;
  emptyState: ReactNode;
}

export function SortableTable<Row>({ label, columns, rows, getRowId, emptyState }: SortableTableProps<Row>) {
  const table = useReactTable({
    columns,
    data: rows,
    getRowId,
    autoResetPageIndex: false,
    getCoreRowModel: getCoreRowModel(),
    getSortedRowModel: getSortedRowModel(),
  });
  if (rows.length === 0) return emptyState;

  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left">
        <thead className="border-b bg-page text-xs text-secondary">
          <tr>
            {table.getFlatHeaders().map(({ id, column, getContext }) => {
              const { Icon, ariaSort } = SORT_STATES[column.getIsSorted() || 'none'];
              const heading = flexRender(column.columnDef.header, getContext());
              return (
                <th key={id} aria-sort={ariaSort} className={`${CELL_CLASSES} font-semibold uppercase tracking-wide`}>
                  {column.getCanSort() ? (
                    <button
                      type="button"
                      onClick={column.getToggleSortingHandler()}
                      className="inline-flex items-center gap-1 uppercase hover:text-heading"
                    >
                      {heading}
                      <Icon aria-hidden size={12} />
                    </button>
                  ) : (
                    heading
                  )}
                </th>
              );
            })}
          </tr>
        </thead>
        <tbody className="divide-y">
          {table.getRowModel().rows.map((row) => (
            <tr key={row.id} className="hover:bg-page">
              {row.getVisibleCells().map((cell) => (
                <td key={cell.id} className={CELL_CLASSES}>
                  {flexRender(cell.column.columnDef.cell, cell.getContext())}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
