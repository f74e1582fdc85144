import { useEffect, useEffectEvent, useState } from 'react';

interface LoadOptions<Value> {
  /** A memoised value. A change of its identity starts a new load. */
  request: unknown;
  load: () => Promise<Value>;
  isEnabled: boolean;
  debounceMs?: number;
}

interface LatestResult<Value> {
  /** The last value to arrive. Null before the first, and after a rejection. */
  value: Value | null;
  /** False while `value` belongs to an earlier request. */
  isCurrent: boolean;
  reload: () => void;
}

/** Loads once for each request, and ignores the reply to a superseded one. */
export function useLatestResult<Value>({
  request,
  load,
  isEnabled,
  debounceMs = 0,
}: LoadOptions<Value>): LatestResult<Value> {
  const [result, setResult] = useState<{
    request: unknown;
    value: Value | null;
  } | null>(null);
  const isCurrent = result?.request === request;
  const loadValue = useEffectEvent(() => load().catch(() => null));

  useEffect(() => {
    if (!isEnabled || isCurrent) {
      return;
    }
    let isSuperseded = false;
    const timer = setTimeout(() => {
      void loadValue().then(value => {
        if (!isSuperseded) {
          setResult({ request, value });
        }
      });
    }, debounceMs);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [request, isEnabled, isCurrent, debounceMs]);

  return {
    value: result?.value ?? null,
    isCurrent,
    reload: () => setResult(null),
  };
}
