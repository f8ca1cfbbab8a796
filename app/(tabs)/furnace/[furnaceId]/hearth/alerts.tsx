import type { ReactElement } from 'react';
import { HearthRoute } from '@/components/hearth/HearthRoute';
import { AlertsScreen } from '@/components/hearth/AlertsScreen';

export default function AlertsRoute(): ReactElement {
  return <HearthRoute title="Hearth alerts" screen={AlertsScreen} />;
}
