import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Status } from '@/lib/core/status';
import { useServices } from './ServicesContext';

const FEEDBACK_KINDS = { green: 'success', amber: 'warning', red: 'error' } as const;

/** Plays haptic feedback when `status` changes on the focused screen. Null means no result. */
export function useStatusFeedback(status: Status | null): void {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const previousStatus = useRef(status);

  useEffect(() => {
    if (status === null || status === previousStatus.current) return;
    previousStatus.current = status;
    if (navigation.isFocused()) haptics.playFeedback(FEEDBACK_KINDS[status]);
  }, [status, haptics, navigation]);
}
