import { useSearchParams } from 'react-router';

/** State that lives in the address, so that it survives a reload and can be sent as a link. */
export function useUrlParam(name, fallback = null) {
  const [params, setParams] = useSearchParams();

  function set(value) {
    // From the address itself, so that two changes in one event both hold.
    const next = new URLSearchParams(location.search);
    if (value && value !== fallback) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }

  return [params.get(name) ?? fallback, set];
}
