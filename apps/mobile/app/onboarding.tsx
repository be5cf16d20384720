import { Onboarding } from '@/components/athletes/Onboarding';

export default function OnboardingRoute() {
  return <Onboarding />;
}
