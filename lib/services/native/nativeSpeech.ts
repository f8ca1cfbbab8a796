import * as Speech from 'expo-speech';
import type { SpeechService } from '@/lib/services/deviceServices';

export const nativeSpeech: SpeechService = {
  async hasVoice() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.startsWith('en'));
  },

  speakText: (text) =>
    new Promise((resolve) => {
      Speech.speak(text, {
        language: 'en',
        // iOS then uses an audio session of its own for speech, and handles interruptions and other audio.
        useApplicationAudioSession: false,
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('failed'),
      });
    }),

  stopSpeech: () => Speech.stop(),
};
