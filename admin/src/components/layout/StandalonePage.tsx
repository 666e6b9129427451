import type { ReactNode } from 'react';
import logoUrl from '../../logo.png';

/** A page without the sidebar. */
export function StandalonePage({ children }: { children: ReactNode }) {
  return (
    <main className="mx-auto flex min-h-screen max-w-md flex-col justify-center gap-6 px-6 pb-24 pt-8">
      <div className="text-center">
        <img src={logoUrl} alt="" className="mx-auto size-12 rounded-xl" />
        <h1 className="mt-4 text-2xl font-bold tracking-tight text-heading">Elsesaid editor console</h1>
      </div>
      {children}
    </main>
  );
}
