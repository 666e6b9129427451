import { LoaderCircle } from 'lucide-react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useSession } from '../../hooks/useSession';
import { useNavigationGuard } from '../../hooks/useUnsavedChanges';
import { SignInForm } from '../signIn/SignInForm';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { DiscardDialog } from '../ui/DiscardDialog';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { SideNavigation } from './SideNavigation';
import { StandalonePage } from './StandalonePage';

/** Shows the sign-in form in place of any page, so that a link still leads to its page afterwards. */
export function ConsoleLayout() {
  const sessionQuery = useSession();
  const blocker = useNavigationGuard();
  const session = sessionQuery.data;
  if (sessionQuery.isPending) {
    return (
      <LoaderCircle
        role="img"
        aria-label="Loading"
        className="mx-auto mt-[40vh] text-secondary motion-safe:animate-spin"
      />
    );
  }

  if (!session?.editor) {
    return (
      <StandalonePage>
        <QueryView query={sessionQuery}>
          {({ status }) => (
            <Card>
              {status === 'revoked' && <Notice tone="warning">That account no longer has editor access.</Notice>}
              <SignInForm defaultEmail="" />
            </Card>
          )}
        </QueryView>
      </StandalonePage>
    );
  }

  return (
    <div className="flex">
      <SideNavigation editor={session.editor} />
      <main className="min-w-0 flex-1">
        <Outlet />
      </main>
      {blocker.state === 'blocked' && <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />}
      {session.status === 'expired' && (
        <Dialog title="Your session has ended">
          <p className="mb-4">Sign in again to carry on. Anything you typed is still here.</p>
          <SignInForm defaultEmail={session.editor.email} />
        </Dialog>
      )}
      <ScrollRestoration />
    </div>
  );
}
