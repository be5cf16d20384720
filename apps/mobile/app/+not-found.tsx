import { NotFound } from '@/components/shell/NotFound';

export default function NotFoundRoute() {
  return <NotFound title="Page not found" message="This link leads nowhere in Millimole." />;
}
