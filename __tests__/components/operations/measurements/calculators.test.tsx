import { fireEvent, screen } from '@testing-library/react-native';
import { doubleTapButton, pressButton, typeKeys } from '@/__tests__/support/renderApp';
import { renderLog } from '@/__tests__/support/renderLog';
import { describeBurdenChange } from '@/lib/features/operations/analyses/burdenChanges';
import { BURDEN_CHANGES_TABLE } from '@/lib/storage/tables/operations/burdenChanges';

const DAY_VALUES = { outputT: 5000, coalKgPerThm: 150, blastTemperatureC: 1180, coUtilizationPct: 46 };

async function addTwoWeeks({ addDay }) {
  await addDay(4, { ...DAY_VALUES, cokeKgPerThm: 380 });
  await addDay(11, { ...DAY_VALUES, cokeKgPerThm: 390 });
  await addDay(12, { ...DAY_VALUES, cokeKgPerThm: 400 });
}

/** Adds 24 casts over three days, whose B2 is 0.05 above the calculated 1.084. */
async function addAnalyses({ addSample }) {
  for (const day of [10, 11, 12])
    for (let hour = 10; hour < 18; hour += 1)
      await addSample(day, `${hour}:00`, { slagB2: hour % 2 ? 1.114 : 1.154, pPct: 0.1 });
}

describe('the calibration', () => {
  beforeEach(async () => {
    await renderLog('calibration', addTwoWeeks);
    await pressButton(/^Take from the log/);
    await pressButton('Use these means');
  });

  it('receives the means of the last week', () => {
    expect(screen.getByLabelText('Coke rate')).toHaveDisplayValue('395');
  });

  it('restores its values on Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByLabelText('Coke rate')).toHaveDisplayValue('');
  });
});

it('compares two weeks of the log', async () => {
  await renderLog('comparison', addTwoWeeks);
  for (const name of [/^Period before/, /^Period after/]) {
    await pressButton(name);
    await pressButton('Use these means');
  }

  expect(screen.getAllByLabelText('Coke change: +15.0 kg/t')).not.toHaveLength(0);
});

it('fills the hot metal calibration from the casts', async () => {
  await renderLog('metal-calibration', addAnalyses);
  await pressButton(/^Take from the log/);
  await pressButton('Use these means');

  expect(screen.getByLabelText('Hot metal P')).toHaveDisplayValue('0.1');
});

it('displays measured beside calculated B2 on the burden', async () => {
  await renderLog('burden', addAnalyses);

  expect(screen.getByLabelText('B2: 1.13')).toBeOnTheScreen();
  expect(screen.getByText('Calculated 1.08')).toBeOnTheScreen();
});

it('lowers the calculated B2 of the flux balance by the measured difference', async () => {
  await renderLog('flux', addAnalyses);
  fireEvent(screen.getByLabelText('Correct by the measured slag'), 'valueChange', true);

  expect(await screen.findAllByText('Calculated 1.05')).not.toHaveLength(0);
});

it('sets the B2 band to the range of the log', async () => {
  await renderLog('bands', addAnalyses);
  await pressButton('Use my furnace’s range');
  await pressButton('Use these ranges');

  expect(screen.getByLabelText('B2 green from')).toHaveDisplayValue('1.11');
});

describe('the log of burden changes', () => {
  const listChanges = async (app) => (await app.listStored(BURDEN_CHANGES_TABLE)).map(describeBurdenChange);

  it('receives one change for a weight that is typed key by key', async () => {
    const app = await renderLog('burden');
    await typeKeys('Coke weight', '16400');

    expect(await listChanges(app)).toEqual([expect.stringMatching(/^\+10\skg\/t coke/)]);
  });

  it('receives an applied flux balance', async () => {
    const app = await renderLog('flux');
    await pressButton('Apply to burden');

    expect(await listChanges(app)).toEqual([expect.stringMatching(/B2/)]);
  });

  it('receives a trial only when it is kept', async () => {
    const app = await renderLog('burden');
    await pressButton('Try a change');
    await typeKeys('Injected coal', '120');
    const changesDuringTrial = await listChanges(app);
    await pressButton('Keep');
    await doubleTapButton('Keep these changes');

    expect(changesDuringTrial).toEqual([]);
    expect(await listChanges(app)).toEqual([expect.stringMatching(/−30\skg\/t injected coal/)]);
  });
});
