import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { CoverageArea } from '../domain/apiTypes';
import {
  INITIAL_COVERAGE_STATE,
  reduceCoverage,
  type CoverageState,
} from '../domain/coverageReducer';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from './ConnectivityContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface CoverageValue {
  status: CoverageState['status'];
  areas: CoverageArea[];
  modelVersion: string | null;
  datasetDate: string | null;
  isSample: boolean;
  refresh: () => void;
}

const RETRY_DELAY_MS = 60_000;
const NO_AREAS: CoverageArea[] = [];

const CoverageContext = createContext<CoverageValue | null>(null);

/** Keeps the coverage current while the app is online and in the foreground. */
function useLiveCoverage(): CoverageValue {
  const { coverageSource } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isActive = isOnline && isForeground;
  const [{ status, coverage, requestId }, dispatch] = useReducer(
    reduceCoverage,
    INITIAL_COVERAGE_STATE
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isCurrent = true;
    const retryTimer = setTimeout(
      () => dispatch({ type: 'requested' }),
      RETRY_DELAY_MS
    );
    coverageSource.getCoverage().then(
      loaded => {
        clearTimeout(retryTimer);
        if (isCurrent) {
          dispatch({ type: 'loaded', coverage: loaded });
        }
      },
      () => isCurrent && dispatch({ type: 'failed' })
    );
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [coverageSource, isActive, requestId]);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    return coverageSource.watchModelVersion(modelVersion =>
      dispatch({ type: 'versionPushed', modelVersion })
    );
  }, [coverageSource, isActive]);

  const refresh = useCallback(() => dispatch({ type: 'requested' }), []);
  return useMemo(
    () => ({
      status: status === 'loading' && !isOnline ? 'failed' : status,
      areas: coverage?.areas ?? NO_AREAS,
      modelVersion: coverage?.modelVersion ?? null,
      datasetDate: coverage?.datasetDate ?? null,
      isSample: coverage?.isSample ?? false,
      refresh,
    }),
    [status, isOnline, coverage, refresh]
  );
}

export function CoverageProvider({
  children,
}: PropsWithChildren): ReactElement {
  const value = useLiveCoverage();
  return <CoverageContext value={value}>{children}</CoverageContext>;
}

export function useCoverage(): CoverageValue {
  return useRequiredContext(CoverageContext, 'CoverageProvider');
}
