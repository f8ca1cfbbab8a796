import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { useAppStateChange } from '@/components/ui/useAppStateChange';
import { getNextPosition, type TourPosition } from '@/lib/features/learning/tour/tourPlayback';
import { TOUR_STEPS } from '@/lib/features/learning/tour/tourSteps';
import { useNarration } from './useNarration';

type PlaybackState = 'playing' | 'paused' | 'finished';

export interface TourPlayer extends TourPosition {
  playbackState: PlaybackState;
  hasVoice: boolean;
  isMuted: boolean;
  togglePlayback: () => void;
  toggleMute: () => void;
  pausePlayback: () => void;
  selectStep: (stepIndex: number) => void;
}

const KEEP_AWAKE_TAG = 'tour';
const START_POSITION: TourPosition = { stepIndex: 0, sentenceIndex: 0 };

/** The tour waits for Play, and pauses when its screen loses focus or the app leaves the foreground. */
export function useTourPlayer(): TourPlayer {
  const [position, setPosition] = useState(START_POSITION);
  const [playbackState, setPlaybackState] = useState<PlaybackState>('paused');
  const { preferences, patchPreferences } = usePreferences();
  const isMuted = preferences?.isTourMuted ?? false;

  function advancePosition(): void {
    const nextPosition = getNextPosition(position);
    if (nextPosition) setPosition(nextPosition);
    else setPlaybackState('finished');
  }

  const sentence = TOUR_STEPS[position.stepIndex].sentences[position.sentenceIndex];
  const hasVoice = useNarration(playbackState === 'playing' ? sentence : null, isMuted, advancePosition);

  useFocusEffect(useCallback(() => () => setPlaybackState('paused'), []));
  useEffect(() => {
    if (playbackState !== 'playing') return;
    // Battery saving can refuse the lock; the tour then plays as it would without one.
    const activation = Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG)]));
  }, [playbackState]);
  useAppStateChange(() => {
    if (AppState.currentState !== 'active') setPlaybackState('paused');
  });

  function togglePlayback(): void {
    if (playbackState === 'finished') setPosition(START_POSITION);
    setPlaybackState(playbackState === 'playing' ? 'paused' : 'playing');
  }

  function selectStep(stepIndex: number): void {
    setPosition({ stepIndex, sentenceIndex: 0 });
    if (playbackState === 'finished') setPlaybackState('paused');
  }

  return {
    ...position,
    playbackState,
    hasVoice,
    isMuted,
    togglePlayback,
    toggleMute: () => patchPreferences({ isTourMuted: !isMuted }),
    pausePlayback: () => setPlaybackState((state) => (state === 'playing' ? 'paused' : state)),
    selectStep,
  };
}
