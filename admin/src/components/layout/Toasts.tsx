import { CircleAlert, CircleCheck } from 'lucide-react';
import { resolveValue, useToaster } from 'react-hot-toast/headless';

const TOAST_OPTIONS = { success: { duration: 3000 }, error: { duration: 8000 } };

/** The library's own `Toaster` injects a style element, which the content security policy forbids. */
export function Toasts() {
  const { toasts } = useToaster(TOAST_OPTIONS);
  return (
    <div role="status" className="pointer-events-none fixed bottom-6 right-6 z-20 flex flex-col items-end gap-2">
      {toasts
        .filter(({ visible }) => visible)
        .map((toast) => (
          <p
            key={toast.id}
            className="flex max-w-sm gap-2.5 rounded-lg bg-sidebar px-4 py-3 font-medium text-white shadow-lg"
          >
            {toast.type === 'error' ? (
              <CircleAlert aria-hidden size={20} className="shrink-0 text-danger-tint" />
            ) : (
              <CircleCheck aria-hidden size={20} className="shrink-0 text-success-tint" />
            )}
            {resolveValue(toast.message, toast)}
          </p>
        ))}
    </div>
  );
}
