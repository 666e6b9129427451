import { createBrowserRouter } from 'react-router';
import { ConsoleLayout } from './components/layout/ConsoleLayout';
import { AuditLogPage } from './pages/AuditLogPage';
import { CampaignPage } from './pages/CampaignPage';
import { CampaignListPage } from './pages/CampaignListPage';
import { CrashPage } from './pages/CrashPage';
import { NewCampaignPage } from './pages/NewCampaignPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OutletsPage } from './pages/OutletsPage';
import { OverviewPage } from './pages/OverviewPage';
import { ReviewPage } from './pages/ReviewPage';
import { StoriesPage } from './pages/StoriesPage';
import { StoryPage } from './pages/StoryPage';
import { TopicsPage } from './pages/TopicsPage';

const PAGE_ROUTES = [
  { index: true, Component: OverviewPage },
  { path: 'review/:storyId?', Component: ReviewPage },
  { path: 'stories', Component: StoriesPage },
  { path: 'stories/:storyId', Component: StoryPage },
  { path: 'campaigns', Component: CampaignListPage },
  { path: 'campaigns/new', Component: NewCampaignPage },
  { path: 'campaigns/:campaignId', Component: CampaignPage },
  { path: 'outlets', Component: OutletsPage },
  { path: 'topics', Component: TopicsPage },
  { path: 'audit-log', Component: AuditLogPage },
  { path: '*', Component: NotFoundPage },
];

export function createRouter() {
  // Without its trailing slash, the base path also matches the address `…/console`.
  const basename = new URL(document.baseURI).pathname.replace(/\/$/, '');
  return createBrowserRouter([{ Component: ConsoleLayout, ErrorBoundary: CrashPage, children: PAGE_ROUTES }], {
    basename,
  });
}
