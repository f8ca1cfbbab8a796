import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

let app;

async function readSinterWeight() {
  return (await findFurnaceBurden(app.connection, app.furnaceId)).materials[0].chargeKg;
}

beforeEach(async () => {
  app = await renderFurnaceTool('burden');
});

it('stores a typed weight without a save action', async () => {
  await fillField('Sinter weight', '47,000');

  expect(await readSinterWeight()).toBe(47_000);
});

it('preserves the typed text after the queries refresh', async () => {
  await fillField('Hot metal Si', '0,50');
  await advanceTime(1000);
  await advanceTime(1000);

  expect(screen.getByLabelText('Hot metal Si')).toHaveDisplayValue('0,50');
});

describe('after "1.2.3" is typed key by key', () => {
  beforeEach(async () => {
    for (const text of ['1', '1.2', '1.2.3']) await fillField('Sinter weight', text);
  });

  it('displays the allowed range', () => {
    expect(screen.getByText(/Enter a number from 1 to 500,000/)).toBeOnTheScreen();
  });

  it('withholds the results', () => {
    expect(screen.queryByText('Basicity B2')).not.toBeOnTheScreen();
  });

  it('stores the value from before the edit', async () => {
    expect(await readSinterWeight()).toBeNull();
  });
});

it('resets an override to the calculated value', async () => {
  await fillField('Slag Al₂O₃', '22');

  await pressButton('Reset Slag Al₂O₃');

  expect(screen.getByLabelText('Slag Al₂O₃: In range, green')).toBeOnTheScreen();
});

it('plays haptic feedback when the status turns red', async () => {
  await fillField('Slag Al₂O₃', '22');

  expect(app.services.haptics.playFeedback).toHaveBeenCalledWith('error');
});

it('displays a material edit after navigating back', async () => {
  await pressButton('Edit Sinter');
  await fillField('Al₂O₃', '3.3');

  await pressButton('Back');

  expect(await screen.findByLabelText('Slag Al₂O₃: High, amber')).toBeOnTheScreen();
});

describe('while the database is slow', () => {
  function delayNextTransaction() {
    const executeSql = app.connection.execAsync;
    jest.spyOn(app.connection, 'execAsync').mockImplementationOnce(async (sql) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      await executeSql(sql);
    });
  }

  async function readSinter() {
    await advanceTime(3000);
    return (await findFurnaceBurden(app.connection, app.furnaceId)).materials[0];
  }

  it('persists an edit when the next screen edits the same record', async () => {
    await screen.findByLabelText('Sinter weight');
    delayNextTransaction();
    await fillField('Sinter weight', '47000');

    await pressButton('Edit Sinter');
    await fillField('Fe', '56');

    expect(await readSinter()).toMatchObject({ chargeKg: 47_000, fe: 56 });
  });

  it('persists an edit when the previous screen edits the same record', async () => {
    await pressButton('Edit Sinter');
    await screen.findByLabelText('Fe');
    delayNextTransaction();
    await fillField('Fe', '56');

    await pressButton('Back');
    await fillField('Sinter weight', '47000');

    expect(await readSinter()).toMatchObject({ chargeKg: 47_000, fe: 56 });
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await screen.findByLabelText('Sinter weight');
    jest.spyOn(app.connection, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await fillField('Sinter weight', '47000');
  });

  it('displays the failure', () => {
    expect(screen.getByText('Your last change is not saved')).toBeOnTheScreen();
  });

  it('stores the edit on retry', async () => {
    await pressButton('Retry');

    expect(await readSinterWeight()).toBe(47_000);
  });
});
