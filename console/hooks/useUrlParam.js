import { useLocation, useNavigate, useSearchParams } from 'react-router';

/** State that lives in the address, so that it survives a reload and can be sent as a link. */
export function useUrlParam(name, fallback = null) {
  const [params, setParams] = useSearchParams();
  const { state } = useLocation();

  function set(value) {
    // The parameters are read from the address itself, so that a second change in the same event keeps the first.
    const next = new URLSearchParams(location.search);
    if (value && value !== fallback) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true, state });
  }

  return [params.get(name) ?? fallback, set];
}

/** Gives a function that opens a record's page, whose back button then leads here, filters and all. */
export function useOpen() {
  const navigate = useNavigate();
  const { pathname } = useLocation();
  return (path) => navigate(path, { state: { back: pathname + location.search } });
}
