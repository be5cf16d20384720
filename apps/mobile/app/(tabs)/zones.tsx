export { Zones as default } from '@/components/zones/Zones';
