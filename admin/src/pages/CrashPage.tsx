import { RefreshCw, TriangleAlert } from 'lucide-react';
import { StandalonePage } from '../components/layout/StandalonePage';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyPanel } from '../components/ui/EmptyPanel';

export function CrashPage() {
  const reloadButton = (
    <Button icon={RefreshCw} onClick={() => location.reload()}>
      Reload
    </Button>
  );
  return (
    <StandalonePage>
      <Card isFlush>
        <EmptyPanel
          icon={TriangleAlert}
          title="This page stopped working"
          message="Everything you had saved is safe."
          action={reloadButton}
        />
      </Card>
    </StandalonePage>
  );
}
