import { SearchX } from 'lucide-react';
import { Page } from '../components/layout/Page';
import { ButtonLink } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyPanel } from '../components/ui/EmptyPanel';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card isFlush>
        <EmptyPanel
          icon={SearchX}
          title="There’s no page at this address"
          message="Check that the link is complete."
          action={<ButtonLink to="/">Go to the overview</ButtonLink>}
        />
      </Card>
    </Page>
  );
}
