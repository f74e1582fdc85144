import type { Coverage } from './apiTypes';

export interface CoverageState {
  /** Stays `ready` once loaded: a failed refresh keeps the last coverage. */
  status: 'loading' | 'ready' | 'failed';
  coverage: Coverage | null;
  /** Increases whenever the coverage must be fetched again. */
  requestId: number;
}

export type CoverageAction =
  | { type: 'requested' }
  | { type: 'versionPushed'; modelVersion: string }
  | { type: 'loaded'; coverage: Coverage }
  | { type: 'failed' };

export const INITIAL_COVERAGE_STATE: CoverageState = {
  status: 'loading',
  coverage: null,
  requestId: 0,
};

export function reduceCoverage(
  state: CoverageState,
  action: CoverageAction
): CoverageState {
  switch (action.type) {
    case 'requested':
      return startRequest(state);
    case 'versionPushed':
      return action.modelVersion === state.coverage?.modelVersion
        ? state
        : startRequest(state);
    case 'loaded':
      return action.coverage.modelVersion === state.coverage?.modelVersion
        ? state
        : { ...state, status: 'ready', coverage: action.coverage };
    case 'failed':
      return state.coverage ? state : { ...state, status: 'failed' };
  }
}

function startRequest(state: CoverageState): CoverageState {
  return {
    ...state,
    status: state.coverage ? 'ready' : 'loading',
    requestId: state.requestId + 1,
  };
}
