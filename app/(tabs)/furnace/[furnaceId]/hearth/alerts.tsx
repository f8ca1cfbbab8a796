import type { ReactElement } from 'react';
import { AlertsScreen } from '@/components/operations/hearth/AlertsScreen';
import { HearthRoute } from '@/components/operations/hearth/HearthRoute';

export default function AlertsRoute(): ReactElement {
  return <HearthRoute title="Hearth alerts" screen={AlertsScreen} />;
}
