import type { ZoneLabel } from '@millimole/physiology';
import { zoneColors } from '@/theme';

export interface ZoneDescription {
  name: string;
  purpose: string;
  color: string;
}

const { slate, sky, green, lime, yellow, orange, red, fuchsia } = zoneColors;

export const ZONE_CATALOG: Record<ZoneLabel, ZoneDescription> = {
  Z1: { name: 'Z1', purpose: 'Easy endurance', color: sky },
  Z2: { name: 'Z2', purpose: 'Tempo to threshold', color: yellow },
  Z3: { name: 'Z3', purpose: 'Hard intervals', color: red },

  A1: { name: 'A1', purpose: 'Recovery', color: slate },
  A2: { name: 'A2', purpose: 'Easy endurance', color: sky },
  A3: { name: 'A3', purpose: 'Steady endurance', color: green },
  AT: { name: 'AT', purpose: 'Threshold work', color: yellow },
  VO2: { name: 'VO2', purpose: 'A few minutes', color: orange },
  LT: { name: 'LT', purpose: 'Lactate tolerance, not a threshold', color: red },
  Sprint: { name: 'Sprint', purpose: 'Seconds, all out', color: fuchsia },

  '1 Recovery': { name: 'Recovery', purpose: 'Very easy', color: slate },
  '2 Aerobic': { name: 'Aerobic', purpose: 'All-day endurance', color: sky },
  '3 Tempo': { name: 'Tempo', purpose: 'Steady', color: green },
  '4 Sub-threshold': { name: 'Sub-threshold', purpose: 'Long intervals', color: lime },
  '5 Threshold': { name: 'Threshold', purpose: 'Hard but even', color: yellow },
  '6 VO2': { name: 'VO2', purpose: 'A few minutes', color: orange },
  '7 Anaerobic': { name: 'Anaerobic', purpose: 'About a minute', color: red },
  '8 Sprint': { name: 'Sprint', purpose: 'Seconds, all out', color: fuchsia },
};
