import type { Editor } from '@elsesaid/domain';
import clsx from 'clsx';
import { Inbox, LayoutDashboard, LogOut, Megaphone, Newspaper, Rss, ScrollText, Tags } from 'lucide-react';
import { NavLink } from 'react-router';
import { TOAST_ON_ERROR } from '../../hooks/useChange';
import { useSignOut } from '../../hooks/useSession';
import { useReviewQueue } from '../../hooks/useStories';
import logoUrl from '../../logo.png';

const LINKS = [
  { to: '/', label: 'Overview', Icon: LayoutDashboard },
  { to: '/review', label: 'Review queue', Icon: Inbox },
  { to: '/stories', label: 'Stories', Icon: Newspaper },
  { to: '/campaigns', label: 'Campaigns', Icon: Megaphone },
  { to: '/outlets', label: 'Outlets and feeds', Icon: Rss },
  { to: '/topics', label: 'Topics', Icon: Tags },
  { to: '/audit-log', label: 'Audit log', Icon: ScrollText },
];

const ITEM_CLASSES =
  'relative flex h-11 w-full items-center gap-3 rounded-lg px-3 font-medium focus-visible:outline-white';
const IDLE_ITEM_CLASSES = 'hover:bg-sidebar-hover hover:text-white';
// A narrow window shows the icons alone.
const LABEL_CLASSES = 'max-lg:sr-only';

function QueueBadge() {
  const { data: queue } = useReviewQueue();
  if (!queue?.items.length) return null;
  return (
    <span className="ml-auto whitespace-nowrap rounded-full bg-white px-1.5 text-xs font-semibold text-heading max-lg:absolute max-lg:-right-1 max-lg:top-0 lg:px-2 lg:py-0.5">
      {queue.items.length}
      {queue.isTruncated && '+'}
      <span className="sr-only"> waiting</span>
    </span>
  );
}

export function SideNavigation({ editor }: { editor: Editor }) {
  const signOut = useSignOut();
  return (
    <header className="sticky top-0 flex h-screen w-[4.25rem] shrink-0 flex-col overflow-y-auto bg-sidebar px-3 text-sidebar-text lg:w-64 lg:px-4">
      <div className="flex h-24 shrink-0 items-center gap-3 px-1">
        <img src={logoUrl} alt="" className="size-9 rounded-lg" />
        <p className={LABEL_CLASSES}>
          <span className="block text-lg font-bold leading-tight text-white">Elsesaid</span> Editor console
        </p>
      </div>
      <nav aria-label="Sections" className="flex-1 space-y-1">
        {LINKS.map(({ to, label, Icon }) => (
          <NavLink
            key={to}
            to={to}
            title={label}
            className={({ isActive }) => clsx(ITEM_CLASSES, isActive ? 'bg-primary text-white' : IDLE_ITEM_CLASSES)}
          >
            <Icon aria-hidden size={20} className="shrink-0" />
            <span className={LABEL_CLASSES}>{label}</span>
            {to === '/review' && <QueueBadge />}
          </NavLink>
        ))}
      </nav>
      <div className="mt-4 space-y-1 border-t border-sidebar-hover py-4">
        <p title={editor.email} className={clsx('truncate px-3 text-[13px]', LABEL_CLASSES)}>
          {editor.email}
        </p>
        <button
          type="button"
          title="Sign out"
          onClick={() => signOut.mutate(undefined, TOAST_ON_ERROR)}
          className={clsx(ITEM_CLASSES, IDLE_ITEM_CLASSES)}
        >
          <LogOut aria-hidden size={20} className="shrink-0" />
          <span className={LABEL_CLASSES}>Sign out</span>
        </button>
      </div>
    </header>
  );
}
