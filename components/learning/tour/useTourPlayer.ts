import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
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
  selectStep: (stepIndex: number) => void;
}

const START_POSITION: TourPosition = { stepIndex: 0, sentenceIndex: 0 };

/** The tour waits for Play, and pauses when its screen loses focus or the app leaves the foreground. */
export function useTourPlayer(): TourPlayer {
  const [position, setPosition] = useState(START_POSITION);
  const [playbackState, setPlaybackState] = useState<PlaybackState>('paused');
  const [isMuted, setIsMuted] = useState(false);

  function advancePosition(): void {
    const nextPosition = getNextPosition(position);
    if (nextPosition) setPosition(nextPosition);
    else setPlaybackState('finished');
  }

  const sentence = TOUR_STEPS[position.stepIndex].sentences[position.sentenceIndex];
  const hasVoice = useNarration(playbackState === 'playing' ? sentence : null, isMuted, advancePosition);

  useFocusEffect(useCallback(() => () => setPlaybackState('paused'), []));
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
    toggleMute: () => setIsMuted(!isMuted),
    selectStep,
  };
}
