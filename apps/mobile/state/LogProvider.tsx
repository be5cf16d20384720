import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { KeyValueStorage } from '@/db/storage';
import type { Sharing } from '@/lib/sharing';
import { createLog, type Log } from './createLog';
import type { LogActions, LogState } from './types';

interface LogProviderProps {
  storage: KeyValueStorage;
  sharing: Sharing;
  children: ReactNode;
}

const LogContext = createContext<Log | null>(null);

export function LogProvider({ storage, sharing, children }: LogProviderProps) {
  const [log] = useState(() => createLog({ storage, sharing, getNow: () => new Date() }));

  useEffect(() => {
    void log.actions.loadLog();
  }, [log]);

  // A share target may read a file after the sheet closes, so exports are removed a launch later.
  useEffect(() => {
    sharing
      .removeSharedFiles()
      .catch((error: unknown) => console.warn('Failed to remove shared files', error));
  }, [sharing]);

  return <LogContext value={log}>{children}</LogContext>;
}

function useLogContext(): Log {
  const log = use(LogContext);
  if (!log) throw new Error('The log hooks require a LogProvider ancestor');
  return log;
}

/** `selector` must return the same reference for the same state. */
export function useLog<T>(selector: (state: LogState) => T): T {
  return useStore(useLogContext().store, selector);
}

/** Returns what `selector` gave at mount. Later changes of the log cause no render. */
export function useInitialLog<T>(selector: (state: LogState) => T): T {
  const { store } = useLogContext();
  const [value] = useState(() => selector(store.getState()));
  return value;
}

export function useLogActions(): LogActions {
  return useLogContext().actions;
}
