/** Google's front end appends the caller's address to X-Forwarded-For; earlier entries are the caller's own claims. */
export function getClientAddress(forwardedFor: string | undefined): string {
  return forwardedFor?.split(',').at(-1)?.trim() ?? 'direct';
}
