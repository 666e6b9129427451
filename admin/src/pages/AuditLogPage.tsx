import { ScrollText } from 'lucide-react';
import { AUDIT_COLUMNS } from '../components/auditLog/auditColumns';
import { Page } from '../components/layout/Page';
import { Card } from '../components/ui/Card';
import { SortableTable } from '../components/ui/SortableTable';
import { EmptyPanel } from '../components/ui/EmptyPanel';
import { LoadMore } from '../components/ui/LoadMore';
import { QueryView } from '../components/ui/QueryView';
import { useAuditLog } from '../hooks/useMonitoring';

export function AuditLogPage() {
  const query = useAuditLog();
  return (
    <Page title="Audit log" description="Every change by an editor, newest first. No one can edit it here.">
      <QueryView query={query}>
        {(entries) => (
          <Card isFlush>
            <SortableTable
              label="Audit log"
              columns={AUDIT_COLUMNS}
              rows={entries}
              getRowId={({ id }) => id}
              emptyState={
                <EmptyPanel
                  icon={ScrollText}
                  title="No changes yet"
                  message="Each change is listed here as it is made."
                />
              }
            />
            <LoadMore query={query} />
          </Card>
        )}
      </QueryView>
    </Page>
  );
}
