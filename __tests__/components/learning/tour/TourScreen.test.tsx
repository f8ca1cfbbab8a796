import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { advanceTime, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { TOUR_STEPS } from '@/lib/features/learning/tour/tourSteps';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const [FIRST_SENTENCE, SECOND_SENTENCE] = TOUR_STEPS[0].sentences;

/** `firstOutcome` ends the first utterance. Later ones never end. */
async function playTour({ hasVoice = true, firstOutcome = null } = {}) {
  const speech = {
    hasVoice: async () => hasVoice,
    speakText: jest.fn(() => new Promise(() => {})),
    stopSpeech: jest.fn(),
  };
  if (firstOutcome) speech.speakText.mockResolvedValueOnce(firstOutcome);
  await renderApp('/', { services: { speech } });
  await pressButton(/Guided 3D tour/);
  await pressButton('Play');
  return speech;
}

it('speaks the next sentence when one ends', async () => {
  const speech = await playTour({ firstOutcome: 'done' });

  expect(speech.speakText.mock.calls.flat()).toEqual([FIRST_SENTENCE, SECOND_SENTENCE]);
});

it('repeats the interrupted sentence after a pause', async () => {
  const speech = await playTour();

  await pressButton('Pause');
  await pressButton('Play');

  expect(speech.speakText.mock.calls.flat()).toEqual([FIRST_SENTENCE, FIRST_SENTENCE]);
});

it.each(['Mute', 'Back', 'Open Projects'])('stops the speech on "%s"', async (buttonName) => {
  const speech = await playTour();

  await pressButton(buttonName);

  expect(speech.stopSpeech).toHaveBeenCalledTimes(1);
});

it.each([[{ hasVoice: false }], [{ firstOutcome: 'failed' }]])(
  'advances by caption time with speech %j',
  async (speechOptions) => {
    await playTour(speechOptions);

    await advanceTime(8000);
    await advanceTime(8000);

    expect(screen.getByText('Tour · 2 of 14 · captions only')).toBeOnTheScreen();
  },
);

it('returns to the same step from a tool that was opened on the sample furnace', async () => {
  await playTour();
  await pressButton('Next step');
  await pressButton('Try it on a sample furnace');
  await screen.findByText('Basicity B2');

  await pressButton('Back');

  expect(screen.getByText('Tour · 2 of 14')).toBeOnTheScreen();
});

it('remains muted when it is opened again', async () => {
  const speech = await playTour();
  await pressButton('Mute');
  await pressButton('Back');
  speech.speakText.mockClear();

  await pressButton(/Guided 3D tour/);
  await pressButton('Play');

  expect(screen.getByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
  expect(speech.speakText).not.toHaveBeenCalled();
});

it('pauses when a sheet opens over it', async () => {
  const speech = await playTour();

  await pressButton(/^Suggest/);
  await pressButton('Close');

  expect(speech.stopSpeech).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

describe('the keep-awake lock', () => {
  beforeEach(() => jest.clearAllMocks());

  it('remains acquired during playback', async () => {
    await playTour();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('tour');
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith('tour');
  });

  it.each(['Pause', 'Back'])('is released on "%s"', async (buttonName) => {
    await playTour();

    await pressButton(buttonName);

    expect(deactivateKeepAwake).toHaveBeenCalledWith('tour');
  });
});
