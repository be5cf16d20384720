import type { ZoneFailure } from '@millimole/physiology';
import type { ThresholdKind } from '@/db/schemas';

/** For each reason that a test gives no zones: its explanation, and the thresholds to enter. */
export const ZONE_FAILURES: Record<
  ZoneFailure['error'],
  { message: string; kinds: ThresholdKind[] }
> = {
  'LT1 is missing': {
    message: 'This test found no LT1, which these zones need. The 7-zone system needs LT2 alone.',
    kinds: ['LT1'],
  },
  'LT2 is missing': {
    message: 'This test found no LT2, which every zone system needs.',
    kinds: ['LT2'],
  },
  'LT1 and LT2 are missing': {
    message: 'This test found neither threshold, and these zones need both.',
    kinds: ['LT1', 'LT2'],
  },
  'LT1 not below LT2': {
    message: 'These zones need LT1 to be the easier of the two thresholds.',
    kinds: ['LT1', 'LT2'],
  },
};
