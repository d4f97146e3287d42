import { useAsync } from 'react-async-hook';

interface Resolved<Value> {
  /** What the present `load` gave. */
  value?: Value;
  /** The same, or while that is on its way, what the one before it gave. */
  latest?: Value;
  failed: boolean;
}

/** `useAsync` for a memoised `load`, without its one render that pairs a new input with an old result. */
export function useResolved<Value>(load: () => Promise<Value> | undefined): Resolved<Value> {
  const { result, error, loading, currentParams } = useAsync(
    async (current: typeof load) => current(),
    [load],
    { setLoading: (state) => ({ ...state, loading: true }) },
  );
  const settled = !loading && currentParams?.[0] === load;
  return { value: settled ? result : undefined, latest: result, failed: settled && !!error };
}
