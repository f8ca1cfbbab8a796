import { screen } from '@testing-library/react-native';
import {
  createTestFurnace,
  doubleTapButton,
  pressButton,
  renderFurnaceTool,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { saveRecord } from '@/lib/storage/records';
import { readBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { countRecipes } from '@/lib/storage/tables/furnace/recipes';
import { createTrial, findTrial, TRIALS_TABLE } from '@/lib/storage/tables/furnace/trials';

let app;

const readBurden = () => findFurnaceBurden(app.connection, app.furnaceId);

async function startTrial(toolPath) {
  app = await renderFurnaceTool(toolPath);
  await pressButton('Try a change');
  await screen.findByText('The furnace is unchanged');
}

describe('a trial of zero coal', () => {
  beforeEach(async () => {
    await startTrial('burden');
    await typeKeys('Injected coal', '0');
  });

  it('displays the current slag rate beside the new one', () => {
    expect(screen.getByText('Was 343')).toBeOnTheScreen();
  });

  it('does not modify the furnace', async () => {
    expect((await readBurden()).burden.inputs.coalKgPerThm).toBeNull();
  });

  it('is lost on Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard the trial');

    expect(await screen.findByLabelText('Injected coal')).toHaveDisplayValue('');
  });

  it('returns after it is set aside', async () => {
    await pressButton('Set aside the trial');
    await pressButton('Return to the trial');

    expect(await screen.findByLabelText('Injected coal')).toHaveDisplayValue('0');
  });

  it('accepts an edit of the furnace while it is set aside', async () => {
    await pressButton('Set aside the trial');
    await typeKeys('Sinter weight', '47000');

    expect((await readBurden()).materials[0].chargeKg).toBe(47_000);
  });

  describe('after Keep is tapped twice', () => {
    beforeEach(async () => {
      await pressButton('Keep');
      await doubleTapButton('Keep these changes');
    });

    it('changes the furnace', async () => {
      expect((await readBurden()).burden.inputs.coalKgPerThm).toBe(0);
    });

    it('saves one recipe', async () => {
      expect(await countRecipes(app.connection, app.furnaceId)).toBe(1);
    });

    it('opens the stockhouse instruction', async () => {
      expect(await screen.findByRole('button', { name: 'Send to stockhouse' })).toBeOnTheScreen();
    });
  });
});

it('opens a stored trial after a restart', async () => {
  const furnaceBurden = createTestFurnace();
  const trial = {
    ...createTrial(furnaceBurden.furnace.id, '2027-01-09T08:00:00.000Z'),
    blastInputs: { blastTemperatureC: 1100 },
  };

  await renderFurnaceTool('blast', {
    furnaceBurden,
    seed: (connection) => saveRecord(connection, TRIALS_TABLE, trial),
  });

  expect(await screen.findByLabelText('Blast temperature')).toHaveDisplayValue('1100');
});

it('stores a material edit in the trial', async () => {
  await startTrial('burden');
  await pressButton('Edit Sinter');

  await typeKeys('Al₂O₃', '3.3');

  expect((await readBurden()).materials[0].al2o3).toBeNull();
});

it('applies the flux balance to the trial only', async () => {
  await startTrial('burden');
  await pressButton(/^Balance the flux/);

  await pressButton('Apply to the trial');

  expect([
    (await screen.findByLabelText('Limestone weight')).props.value,
    (await readBurden()).materials[4].isCharged,
  ]).toEqual(['174', false]);
});

it('stores a blast edit in the trial', async () => {
  await startTrial('blast');

  await typeKeys('Blast temperature', '1100');

  expect((await readBlastSettings(app.connection, app.furnaceId)).inputs.blastTemperatureC).toBeNull();
});

it('stores a matrix edit in the trial', async () => {
  await startTrial('charging');

  await typeKeys('Stockline depth', '2.5');

  expect((await findTrial(app.connection, app.furnaceId)).topInputs).toEqual({ stocklineDepthM: 2.5 });
});

it('declines to keep a trial that has no result', async () => {
  await startTrial('burden');
  await typeKeys('Hot metal Si', '6');
  await typeKeys('Injected coal', '0');

  await pressButton('Keep');

  expect(await screen.findByRole('button', { name: 'Keep these changes' })).toBeDisabled();
});
