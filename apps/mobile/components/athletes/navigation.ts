import { router } from 'expo-router';

export function openNewAthlete(): void {
  router.navigate('/athletes/new');
}

export function openAthlete(athleteId: string): void {
  router.navigate({ pathname: '/athletes/[athleteId]', params: { athleteId } });
}

/** Closes an athlete form, also when a link opened that form directly. */
export function returnToSettings(): void {
  router.dismissTo('/settings');
}
