import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/components/ui/ServicesContext';
import { estimateCaptionDuration } from '@/lib/features/learning/tour/tourPlayback';

/** A speech engine that never reports the end is given this multiple of the caption time. */
const SPEECH_TIMEOUT_FACTOR = 3;

/**
 * Speaks `sentence` and then calls `onEnd`. When muted or without a working voice, it waits for the
 * caption time instead. A null `sentence` stops the speech; Android cannot pause it, so a resumed
 * sentence starts again. Returns whether a voice is available.
 */
export function useNarration(sentence: string | null, isMuted: boolean, onEnd: () => void): boolean {
  const { speech } = useServices();
  const { data: isVoiceInstalled = false } = useQuery({ queryKey: ['hasVoice'], queryFn: speech.hasVoice });
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);
  const hasVoice = isVoiceInstalled && !hasSpeechFailed;
  const shouldSpeak = hasVoice && !isMuted;
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (sentence === null) return;
    const timeoutMs = estimateCaptionDuration(sentence) * (shouldSpeak ? SPEECH_TIMEOUT_FACTOR : 1);
    const timeoutId = setTimeout(() => handleEnd(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [sentence, shouldSpeak]);

  useEffect(() => {
    if (sentence === null || !shouldSpeak) return;
    let isCurrent = true;
    void speech.speakText(sentence).then((outcome) => {
      if (isCurrent && outcome === 'done') handleEnd();
      if (isCurrent && outcome === 'failed') setHasSpeechFailed(true);
    });
    return () => {
      isCurrent = false;
      void speech.stopSpeech();
    };
  }, [sentence, shouldSpeak, speech]);

  return hasVoice;
}
