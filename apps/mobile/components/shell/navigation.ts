import { router } from 'expo-router';
import type { ThresholdKind } from '@/db/schemas';
import type { FieldName } from '@/lib/keypad/fields';

// `navigate` does nothing when its target is already on top, so a double tap opens one screen.

export function openTestList(): void {
  router.dismissTo('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else openTestList();
}

export function openNewTest(): void {
  router.navigate('/tests/new');
}

/** Opens Step entry for a draft, and Test result for a complete test. */
export function openTest(testId: string): void {
  router.navigate({ pathname: '/tests/[testId]', params: { testId } });
}

export function replaceWithTest(testId: string): void {
  router.replace({ pathname: '/tests/[testId]', params: { testId } });
}

/** Closes a screen that edits a test, also when a link opened that screen directly. */
export function returnToTest(testId: string): void {
  router.dismissTo({ pathname: '/tests/[testId]', params: { testId } });
}

export function openTestDetails(testId: string, focus?: 'restingLactate'): void {
  router.navigate({ pathname: '/tests/[testId]/details', params: { testId, focus } });
}

/** A null `stepId` adds a step. */
export function openStepEditor(testId: string, stepId: string | null, field?: FieldName): void {
  router.navigate({
    pathname: '/tests/[testId]/step',
    params: { testId, stepId: stepId ?? undefined, field },
  });
}

export function openOverride(testId: string, kind: ThresholdKind): void {
  router.navigate({ pathname: '/tests/[testId]/override', params: { testId, kind } });
}

export function openNewAthlete(): void {
  router.navigate('/athletes/new');
}

export function openAthlete(athleteId: string): void {
  router.navigate({ pathname: '/athletes/[athleteId]', params: { athleteId } });
}

export function returnToSettings(): void {
  router.dismissTo('/settings');
}

export function openZones(): void {
  router.dismissTo('/zones');
}

export function openExport(scope: 'all' | 'single'): void {
  router.navigate({ pathname: '/export', params: { scope } });
}

/**
 * The test picker is the same route, so `navigate` would replace it instead of stacking on it.
 * Identifying the pushed screen by `testId` makes a double tap open one screen.
 */
export function openTestExport(testId: string): void {
  router.push(
    { pathname: '/export', params: { testId } },
    { dangerouslySingular: (_name, params) => params.testId?.toString() },
  );
}
