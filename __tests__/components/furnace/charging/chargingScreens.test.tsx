import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createTestFurnace,
  fillField,
  pressButton,
  renderApp,
  renderFurnaceTool,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { findFurnaceBurden, saveFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readChargingMatrix } from '@/lib/storage/tables/furnace/chargingMatrices';

jest.mock('@react-three/fiber', () => ({
  Canvas() {
    throw new Error('Error creating WebGL context.');
  },
}));

describe('charging matrix', () => {
  it('warns when a ring hits the wall', async () => {
    await renderFurnaceTool('charging');

    await fillField('Coke ring 1 angle', '50');

    expect(screen.getByText(/Coke from ring 1 hits the wall/)).toBeOnTheScreen();
  });

  it('does not store an angle above 55°', async () => {
    const { connection, furnaceId } = await renderFurnaceTool('charging');

    await fillField('Coke ring 1 angle', '56');

    expect((await readChargingMatrix(connection, furnaceId)).batches[0].rings).toBeNull();
  });
  it('preserves the angles of the other rings when one is removed', async () => {
    const { connection, furnaceId } = await renderFurnaceTool('charging');
    await pressButton('Coke ring 5: one turn fewer');
    await pressButton('Coke ring 5: one turn fewer');

    await pressButton('Coke ring 5: remove');

    expect((await readChargingMatrix(connection, furnaceId)).batches[0].rings[4]).toEqual({
      angleDeg: 12,
      turns: 4,
    });
  });

  it('restores the typed rings when a preset is undone', async () => {
    await renderFurnaceTool('charging');
    await fillField('Coke ring 1 angle', '33');
    await pressButton('Presets');
    await pressButton(/^Open wall/);

    await pressButton('Undo');

    expect(screen.getByLabelText('Coke ring 1 angle')).toHaveDisplayValue('33');
  });

  it('displays the change of a zone since before an angle was typed', async () => {
    await renderFurnaceTool('charging');
    await fireEvent.press(screen.getByText(/^Ore · 11/));

    await typeKeys('Ore ring 1 angle', '25');

    expect(screen.getAllByText('−1.40 change')).not.toHaveLength(0);
  });

  it('restores the turns on Undo', async () => {
    await renderFurnaceTool('charging');
    await pressButton('Coke ring 6: one turn fewer');
    await pressButton('Coke ring 6: one turn fewer');

    await pressButton('Undo the last change');

    expect(screen.getByText('Coke · 16 turns')).toBeOnTheScreen();
  });

  it('preserves a ring whose minus button is tapped past zero', async () => {
    await renderFurnaceTool('charging');

    for (let tapCount = 0; tapCount < 4; tapCount += 1) await pressButton('Coke ring 5: one turn fewer');

    expect(screen.getByLabelText('Coke ring 6 angle')).toBeOnTheScreen();
  });

  it('subtracts the share of a center coke batch from the other coke', async () => {
    await renderFurnaceTool('charging');
    await pressButton('Add a batch');

    await pressButton(/^Centre coke/);

    expect(screen.getByText(/^Coke · 85/)).toBeOnTheScreen();
  });

  it('prompts for the bell diameter of a bell-top furnace', async () => {
    await renderFurnaceTool('charging', { furnaceBurden: createTestFurnace({ topType: 'bell' }) });

    expect(await screen.findByLabelText('Bell diameter')).toBeOnTheScreen();
  });
});

describe('permeability', () => {
  it('stores a size index on its material', async () => {
    const { connection, furnaceId } = await renderFurnaceTool('permeability');

    await fillField('Coke size index', '52');

    const { materials } = await findFurnaceBurden(connection, furnaceId);
    expect(materials.find((material) => material.type === 'coke').sizeIndex).toBe(52);
  });

  it('follows a matrix that was edited just before it opened', async () => {
    await renderFurnaceTool('charging');
    await fillField('Coke ring 6 angle', '30');

    await pressButton('Permeability');

    expect(await screen.findByText(/The centre is too tight/)).toBeOnTheScreen();
  });

  it('stores no suggestion before it is approved', async () => {
    const { connection, furnaceId } = await renderFurnaceTool('permeability');
    await fillField('Centre from', '30.5');

    await pressButton('Suggest a matrix');
    await screen.findByText('This meets all three targets');

    expect((await readChargingMatrix(connection, furnaceId)).batches[0].rings).toBeNull();
  });

  it('meets the target after the suggestion is applied', async () => {
    await renderFurnaceTool('permeability');
    await fillField('Centre from', '30.5');
    await pressButton('Suggest a matrix');

    await pressButton('Apply to the matrix');

    expect(screen.getByLabelText('Centre: In range, green')).toBeOnTheScreen();
  });

  it('preserves a later edit when the suggestion is undone from the previous screen', async () => {
    const { connection, furnaceId } = await renderFurnaceTool('charging');
    await pressButton('Permeability');
    await fillField('Centre from', '30.5');
    await pressButton('Suggest a matrix');
    await pressButton('Apply to the matrix');
    await pressButton('Back');
    await fillField('Stockline depth', '2');

    await pressButton('Undo');

    expect(await readChargingMatrix(connection, furnaceId)).toMatchObject({
      batches: [{ rings: null }, { rings: null }],
      inputs: { stocklineDepthM: 2 },
    });
  });
});

describe('interior', () => {
  it('explains a selected zone', async () => {
    await renderFurnaceTool('interior');

    await pressButton(/^Deadman/);

    expect(screen.getByText(/A cone of coke between the raceways/)).toBeOnTheScreen();
  });

  it('links to the burden when it is empty', async () => {
    await renderFurnaceTool('interior', { furnaceBurden: { ...createTestFurnace(), materials: [] } });

    expect(await screen.findByRole('button', { name: 'Open the burden' })).toBeOnTheScreen();
  });

  it('displays a scenario in the only furnace when none is selected', async () => {
    const furnaceBurden = createTestFurnace({ name: 'BF 7' });

    await renderApp('/scenarios/slip', {
      seed: (connection) => saveFurnaceBurden(connection, furnaceBurden),
    });

    expect(await screen.findByText(/^BF 7 · /)).toBeOnTheScreen();
  });

  it('opens the action plan of a scenario without a furnace', async () => {
    await renderApp('/scenarios/slip');

    await pressButton('Open the action plan');

    expect(screen).toHavePathname('/action-plans/slip');
  });
});

describe('viewport', () => {
  it('starts paused under reduced motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    await renderApp('/scenarios/hanging');

    expect(await screen.findByRole('button', { name: 'Play animation' })).toBeOnTheScreen();
  });

  it('displays the numbers when GL fails', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderFurnaceTool('charging');
    fireEvent(await screen.findByTestId('scene-picture'), 'layout', {
      nativeEvent: { layout: { width: 358 } },
    });
    await screen.findByText('The 3D view could not start');

    await fillField('Coke ring 6 angle', '0');

    expect(screen.getByText('0.00 m')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
