import { useSearchParams } from 'react-router';

/** A filter that lives in the URL, so that Back and a shared link restore it. It is empty when absent. */
export function useSearchParameter(name: string): [string, (value: string) => void] {
  const [parameters, setParameters] = useSearchParams();
  function setValue(value: string) {
    const nextParameters = new URLSearchParams(parameters);
    if (value) nextParameters.set(name, value);
    else nextParameters.delete(name);
    setParameters(nextParameters, { replace: true, preventScrollReset: true, flushSync: true });
  }
  return [parameters.get(name) ?? '', setValue];
}
