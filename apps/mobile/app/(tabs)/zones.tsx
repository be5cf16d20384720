import { ZonesScreen } from '@/components/zones/ZonesScreen';

export default function ZonesRoute() {
  return <ZonesScreen />;
}
