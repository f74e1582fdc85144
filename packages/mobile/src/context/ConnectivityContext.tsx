import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const ConnectivityContext = createContext<boolean | null>(null);

export function ConnectivityProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.watchOnline(setIsOnline), [connectivity]);
  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline(): boolean {
  return useRequiredContext(ConnectivityContext, 'ConnectivityProvider');
}
