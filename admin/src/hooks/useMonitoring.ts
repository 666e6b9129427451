import { MINUTE_MS } from '@elsesaid/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchAuditPage, fetchOverview } from '../api/monitoring';

export const useOverview = () =>
  useQuery({ queryKey: ['overview'], queryFn: fetchOverview, refetchInterval: MINUTE_MS });

export const useAuditLog = () =>
  useInfiniteQuery({
    queryKey: ['auditLog'],
    queryFn: ({ pageParam }) => fetchAuditPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
