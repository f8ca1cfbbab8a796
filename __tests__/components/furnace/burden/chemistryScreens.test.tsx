import { screen } from '@testing-library/react-native';
import {
  doubleTapButton,
  pressButton,
  renderApp,
  renderFurnaceTool,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

let app;

const readBurden = () => findFurnaceBurden(app.connection, app.furnaceId);

describe('the burden screen', () => {
  beforeEach(async () => {
    app = await renderFurnaceTool('burden');
  });

  it('lists only charged materials', async () => {
    await screen.findByLabelText('Sinter weight');

    expect(screen.queryByText('Limestone')).not.toBeOnTheScreen();
  });

  it('charges a stocked material with one press, also when it is tapped twice', async () => {
    await pressButton('Stock');
    await doubleTapButton('Charge Limestone');
    await pressButton('Back');

    expect(await screen.findByLabelText('Limestone weight')).toBeOnTheScreen();
  });

  it('rates phosphorus once it is entered', async () => {
    await pressButton('Edit Sinter');
    await pressButton('Minor elements');
    await typeKeys('P', '0.1');
    await pressButton('Back');

    await pressButton('Hot metal', 'radio');

    expect(screen.getByLabelText('Phosphorus: High, amber')).toBeOnTheScreen();
  });

  it('lists the sources of a pressed result', async () => {
    await pressButton('Loads', 'radio');

    await pressButton(/Sulphur load/);

    expect(screen.getByText(/^76\s%$/)).toBeOnTheScreen();
  });

  it('dates an edited analysis today', async () => {
    await pressButton('Edit Sinter');
    await typeKeys('Fe', '56');
    await pressButton('Back');

    expect(await screen.findByText(/Analysed today/)).toBeOnTheScreen();
  });

  it('does not date an edited weight', async () => {
    await pressButton('Edit Sinter');
    await typeKeys('Charge weight', '47000');

    expect((await readBurden()).materials[0].analyzedOn).toBeNull();
  });

  it('sets the weights from shares', async () => {
    await pressButton(/^Enter as shares/);
    await typeKeys('Ore per charge', '100');
    await typeKeys('Sinter share', '59');

    await pressButton('Use these weights');

    expect((await readBurden()).materials.slice(0, 3).map(({ chargeKg }) => chargeKg)).toEqual([
      59_000, 25_000, 16_000,
    ]);
  });

  it('lists the inputs that matter most first', async () => {
    await pressButton(/^Uses defaults/);

    const names = screen
      .getAllByRole('button', { name: /^Confirm .+,/ })
      .map((button) => button.props.accessibilityLabel);

    expect(names.slice(0, 2)).toEqual(['Confirm Sinter, Charge weight', 'Confirm Sinter, Fe']);
  });

  describe('a gas typed as a volume', () => {
    beforeEach(() => pressButton('Gas, hydrogen, oil and tar'));

    it('is stored as a weight', async () => {
      await typeKeys('Natural gas volume', '40');

      expect((await readBurden()).burden.inputs.naturalGasKgPerThm).toBe(30.31);
    });

    it('restores the exact weight after invalid text', async () => {
      await typeKeys('Natural gas', '70');

      await typeKeys('Natural gas volume', '1.2.3');

      expect((await readBurden()).burden.inputs.naturalGasKgPerThm).toBe(70);
    });
  });

  it('matches the hot metal to a week’s analysis', async () => {
    await pressButton(/^Calibrate the hot metal/);
    await typeKeys('Hot metal S', '0.06');
    await pressButton('Calibrate');

    await pressButton('Hot metal', 'radio');

    expect(screen.getByLabelText('Sulphur: High, amber')).toBeOnTheScreen();
  });
});

it('replaces entered coke oxides with those of its report', async () => {
  app = await renderFurnaceTool('burden', { furnaceBurden: createSampleFurnace() });
  await pressButton('Edit Coke');
  await typeKeys('Ash', '10');

  await pressButton('Use the report');

  expect(screen.getByLabelText('SiO₂').props.placeholder).toBe('5.60');
});

it('stores a hot metal limit', async () => {
  app = await renderFurnaceTool('bands?view=metal');

  await typeKeys('P green up to', '0.12');

  expect((await readBurden()).burden.bands.pGreenMax).toBe(0.12);
});

it('creates a charcoal furnace of 30 m³ with its own burden', async () => {
  await renderApp('/new-furnace');
  await typeKeys('Furnace name', 'BF 3');
  await pressButton(/^Charcoal/, 'radio');
  await typeKeys('Inner volume', '30');

  await pressButton('Create furnace');
  await pressButton('Process', 'radio');
  await pressButton(/^Burden and charge/);

  expect(await screen.findByLabelText('Charcoal weight')).toBeOnTheScreen();
});
