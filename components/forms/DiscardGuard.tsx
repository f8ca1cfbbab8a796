import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Names what is lost. */
  message: string;
}

/** Asks before the user leaves a screen that holds input which is not stored. */
export function DiscardGuard({ hasUnsavedInput, message }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      title="Discard what you typed?"
      message={message}
      confirmLabel="Discard"
      onConfirm={() => discardInput(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
