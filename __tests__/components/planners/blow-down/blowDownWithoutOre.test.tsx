import { screen } from '@testing-library/react-native';
import { evaluateBlowDown, WITHOUT_ORE } from '@/__tests__/fixtures/planExamples';
import { fillField, pressButton } from '@/__tests__/support/renderApp';
import { renderPlan } from '@/__tests__/support/renderPlan';
import { startBlowDown } from '@/lib/features/planners/blow-down/blowDownBaseline';

const TIMELINE_STEP = 3;
const CHECKLIST_STEP = 5;

const { plan, basis } = evaluateBlowDown();
const { baseline } = startBlowDown(plan, basis, '2027-03-10T00:00:00.000Z');

async function addHydrogenReading() {
  await pressButton('Add a reading');
  await fillField('Measured H₂', '16');
  await pressButton(/^Save/);
}

async function checkFirstItem() {
  await pressButton(/./, 'checkbox');
}

describe('a blow-down that started before the ore left the burden', () => {
  it('logs a gas reading and shows its response', async () => {
    await renderPlan('blowDown', { furnace: WITHOUT_ORE, baseline, step: TIMELINE_STEP });
    await pressButton('Gas readings', 'radio');

    await addHydrogenReading();

    expect(await screen.findByText(/^Measured H₂ is 16.0.*controlled stop/)).toBeOnTheScreen();
  });

  it('stores a check', async () => {
    await renderPlan('blowDown', { furnace: WITHOUT_ORE, baseline, step: CHECKLIST_STEP });

    await checkFirstItem();

    expect(screen.getByText(/^1 of \d+ done/)).toBeOnTheScreen();
  });
});

describe('a blow-down without a baseline, on a burden without ore', () => {
  beforeEach(async () => {
    await renderPlan('blowDown', { furnace: WITHOUT_ORE });
    await screen.findByText(/^Correct the burden first/);
  });

  it('logs a gas reading and shows its response', async () => {
    await addHydrogenReading();

    expect(await screen.findByText(/^Measured H₂ is 16.0.*controlled stop/)).toBeOnTheScreen();
  });

  it('stores a check', async () => {
    await checkFirstItem();

    expect(screen.getByText(/^1 of \d+ done/)).toBeOnTheScreen();
  });
});
