import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatIsoDate } from '@/lib/dates';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local day. A form can stay mounted past midnight, in the foreground or the background. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => formatIsoDate(new Date()));
}
