import type { AuditPage, Overview } from '@elsesaid/domain';
import { getJson } from './client';

export const fetchOverview = () => getJson<Overview>('api/overview');
export const fetchAuditPage = (cursor: string | null) => getJson<AuditPage>('api/audit-log', { cursor });
