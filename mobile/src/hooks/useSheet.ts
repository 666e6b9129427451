import { useCallback, useState } from 'react';

/** The state of a sheet that shows one `Value`. The value outlasts `close`, so the sheet keeps it while it fades. */
export function useSheet<Value>() {
  const [state, setState] = useState<{ value: Value | null; isVisible: boolean }>({ value: null, isVisible: false });
  const open = useCallback((value: Value) => setState({ value, isVisible: true }), []);
  const close = useCallback(() => setState((current) => ({ ...current, isVisible: false })), []);
  return { ...state, open, close };
}
