import { fireEvent, screen } from '@testing-library/react-native';
import { createTestProject } from '@/__tests__/support/projectBuilders';
import { advanceTime, fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { seedPremium } from '@/__tests__/support/seedPremium';
import { listProjects, saveProject } from '@/lib/storage/tables/projects/projects';

async function renderProjects(url, fields = {}) {
  const { connection } = await renderApp(url, {
    async seed(seedConnection) {
      await seedPremium(seedConnection);
      await saveProject(seedConnection, createTestProject({ id: 'coast', ...fields }));
    },
  });
  return { readProjects: async () => (await listProjects(connection)).records };
}

it('creates a study from the capacity alone and opens it', async () => {
  await renderProjects('/projects/new');

  await fillField('Hot metal capacity', '4,5');
  await pressButton('Create study');

  expect(await screen.findByText('4.5 Mt/y of hot metal')).toBeOnTheScreen();
});

it('rejects a capacity above 30 Mt/y and names the range', async () => {
  await renderProjects('/projects/new');

  await fillField('Hot metal capacity', '31');

  expect(screen.getByText(/from 0.1 to 30\sMt\/y/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create study' })).toBeDisabled();
});

it('duplicates a study with its overrides', async () => {
  const { readProjects } = await renderProjects('/projects', { landHa: 500 });

  await pressButton('Options for Coast works');
  await pressButton('Duplicate');

  expect(await readProjects()).toContainEqual(
    expect.objectContaining({ name: 'Coast works copy', landHa: 500 }),
  );
});

it('deletes a study after confirmation', async () => {
  await renderProjects('/projects');

  await pressButton('Options for Coast works');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('Plan an iron complex')).toBeOnTheScreen();
});

it('propagates an override of the Capacity tab to the Facilities tab', async () => {
  await renderProjects('/projects/coast');

  await pressButton('Annual quantities');
  await fillField('Pellets', '825');
  await pressButton('Facilities', 'tab');

  expect(screen.getByText(/^1 × 100\sm²$/)).toBeOnTheScreen();
});

it('resets an override', async () => {
  const { readProjects } = await renderProjects('/projects/coast', { manpower: 5000 });

  await pressButton('Manpower', 'tab');
  await pressButton('Reset Total manpower');

  expect(await readProjects()).toMatchObject([{ manpower: null }]);
});

describe('Undo of "Reset all" after the study has closed', () => {
  async function resetAndClose() {
    const app = await renderProjects('/projects', { landHa: 500 });
    await pressButton(/^Coast works/);
    await pressButton('Reset all');
    await pressButton('Back');
    return app;
  }

  it('restores the overrides', async () => {
    const { readProjects } = await resetAndClose();

    await pressButton('Undo');

    expect(await readProjects()).toMatchObject([{ landHa: 500 }]);
  });

  it('does not restore a deleted study', async () => {
    const { readProjects } = await resetAndClose();
    await pressButton('Options for Coast works');
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await readProjects()).toEqual([]);
  });
});

it('displays the budget in crore at the typed rupee rate', async () => {
  await renderProjects('/projects/coast', { budget: 2000 });

  await pressButton('Budget', 'tab');
  await pressButton(/^Currency/);
  await pressButton('INR', 'radio');
  await fillField('Exchange rate', '85');
  await pressButton('Show in INR crore');

  expect(screen.getByLabelText('Budget: 17,000 INR crore')).toBeOnTheScreen();
});

describe('the task sheet', () => {
  async function openFirstTask() {
    const app = await renderProjects('/projects/coast');
    await pressButton('Schedule', 'tab');
    await pressButton(/^Detailed project report/);
    return app;
  }

  it('explains a dependency cycle and stores nothing', async () => {
    const { readProjects } = await openFirstTask();

    await pressButton(/^Waits for/);
    await pressButton('Basic engineering', 'checkbox');

    expect(screen.getByText(/^Dependency cycle: .*“Basic engineering”/)).toBeOnTheScreen();
    expect(await readProjects()).toMatchObject([{ schedule: [] }]);
  });

  it('explains an end before the start', async () => {
    await openFirstTask();

    await pressButton('End date');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2026, 11, 1));
    await advanceTime();

    expect(screen.getByText(/would end before it starts/)).toBeOnTheScreen();
  });
});
