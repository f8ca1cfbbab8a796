import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from './renderApp';
import { getTimeMs } from './shiftRecords';

/** Sets the fake clock to a local time of day, and waits for the app's next poll of it. */
export async function setClock(time, day = 10) {
  jest.setSystemTime(getTimeMs(time, day));
  await advanceTime(1000);
}

/** Picks a time of day in the time field named `label`. */
export async function pickTime(label, time) {
  await pressButton(`${label} time`);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(getTimeMs(time)));
  await advanceTime();
}
