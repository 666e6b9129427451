import { MINUTE_MS } from '@elsesaid/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, updated every minute and when the app returns to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
