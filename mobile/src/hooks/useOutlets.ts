import { HOUR_MS } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchActiveOutlets } from '../api/outlets';

export function useOutlets() {
  return useQuery({ queryKey: ['outlets'], queryFn: fetchActiveOutlets, staleTime: HOUR_MS });
}
