import { createContext, use, type ComponentType } from 'react';
import type { KeyValueStorage } from '@/db/storage';
import type { Sharing } from '@/lib/sharing';

/** Dates are ISO calendar days. */
export interface DatePickerProps {
  label: string;
  value: string;
  maxDate: string;
  onChange: (date: string) => void;
}

/** What the app needs from the device. The entry point supplies it. */
export interface Services {
  storage: KeyValueStorage;
  sharing: Sharing;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
