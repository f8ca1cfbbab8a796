import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { ToolButton } from '@/components/learning/lessons/ToolButton';
import { navigateBack } from '@/components/navigation/navigateBack';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SheetOpenContext } from '@/components/ui/Sheet';
import { useColors } from '@/components/ui/theme';
import { TOUR_STEPS } from '@/lib/features/learning/tour/tourSteps';
import { TourSceneView } from './TourSceneView';
import { useTourPlayer, type TourPlayer } from './useTourPlayer';

const PLAYBACK_BUTTONS = {
  playing: { label: 'Pause', icon: Pause },
  paused: { label: 'Play', icon: Play },
  finished: { label: 'Watch again', icon: RotateCcw },
};

function TourControls({ player }: { player: TourPlayer }): ReactElement {
  const { stepIndex, playbackState, selectStep, togglePlayback } = player;
  return (
    <>
      <IconButton
        label="Previous step"
        icon={SkipBack}
        color="primary"
        isDisabled={stepIndex === 0}
        onPress={() => selectStep(stepIndex - 1)}
      />
      <Button {...PLAYBACK_BUTTONS[playbackState]} shouldFill onPress={togglePlayback} />
      {stepIndex + 1 < TOUR_STEPS.length ? (
        <IconButton
          label="Next step"
          icon={SkipForward}
          color="primary"
          onPress={() => selectStep(stepIndex + 1)}
        />
      ) : (
        <IconButton label="Finish tour" icon={Check} color="primary" onPress={navigateBack} />
      )}
    </>
  );
}

function Captions({
  sentences,
  highlightedIndex,
}: {
  sentences: readonly string[];
  highlightedIndex: number | null;
}): ReactElement {
  const colors = useColors();
  return (
    <Card style={{ flexGrow: 1 }}>
      <AppText>
        {sentences.map((sentence, index) => (
          <AppText
            key={sentence}
            style={index === highlightedIndex && { backgroundColor: colors.primarySurface }}
          >{`${sentence} `}</AppText>
        ))}
      </AppText>
    </Card>
  );
}

export function TourScreen(): ReactElement {
  const player = useTourPlayer();
  const { stepIndex, sentenceIndex, hasVoice, isMuted, toggleMute } = player;
  const step = TOUR_STEPS[stepIndex];
  const isPlaying = player.playbackState === 'playing';
  return (
    <SheetOpenContext value={player.pausePlayback}>
      <Screen
        title={step.title}
        subtitle={`Tour · ${stepIndex + 1} of ${TOUR_STEPS.length}${hasVoice ? '' : ' · captions only'}`}
        actions={
          hasVoice && (
            <IconButton
              label={isMuted ? 'Unmute' : 'Mute'}
              icon={isMuted ? VolumeOff : Volume2}
              onPress={toggleMute}
            />
          )
        }
        toolbar={<ProgressBar label="Tour progress" fraction={(stepIndex + 1) / TOUR_STEPS.length} />}
        footer={<TourControls player={player} />}
      >
        <TourSceneView scene={step.scene} isPaused={!isPlaying} />
        <Captions sentences={step.sentences} highlightedIndex={isPlaying ? sentenceIndex : null} />
        <ToolButton tool={step.tool} />
      </Screen>
    </SheetOpenContext>
  );
}
