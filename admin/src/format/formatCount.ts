export const formatNumber = (count: number) => count.toLocaleString('en-GB');

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
