import type { ReactElement } from 'react';
import { HearthRoute } from '@/components/operations/hearth/HearthRoute';
import { AlertsScreen } from '@/components/operations/hearth/AlertsScreen';

export default function AlertsRoute(): ReactElement {
  return <HearthRoute title="Hearth alerts" screen={AlertsScreen} />;
}
