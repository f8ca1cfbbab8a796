import { act, render, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { PHONE, setWindowSize, TABLET } from '@/__tests__/support/windowSizes';
import { ColumnGrid } from '@/components/ui/ColumnGrid';
import { useContainerWidth } from '@/components/ui/useContainerWidth';

const METHOD_BUTTON = { name: 'How is this calculated?' };

describe('a calculator', () => {
  it('displays one pane on a phone', async () => {
    await renderFurnaceTool('burden');

    expect(await screen.findByRole('button', METHOD_BUTTON)).toBeOnTheScreen();
    expect(screen.queryByTestId('result-pane')).toBeNull();
  });

  it('displays the results in a pane of their own on a tablet', async () => {
    setWindowSize(TABLET);
    await renderFurnaceTool('burden');

    const resultPane = within(await screen.findByTestId('result-pane'));
    expect(resultPane.getByRole('button', METHOD_BUTTON)).toBeOnTheScreen();
    expect(resultPane.queryByLabelText('Sinter weight')).toBeNull();
  });

  it.each([
    [PHONE, TABLET],
    [TABLET, PHONE],
  ])('preserves invalid text when the window changes from %j to %j', async (initialSize, nextSize) => {
    setWindowSize(initialSize);
    await renderFurnaceTool('burden');
    await fillField('Sinter weight', '1.2.3');

    act(() => setWindowSize(nextSize));

    expect(screen.getByLabelText('Sinter weight')).toHaveDisplayValue('1.2.3');
    expect(screen.getAllByText('Results on hold')).not.toHaveLength(0);
  });

  it('preserves a sheet of the results when the window widens', async () => {
    await renderFurnaceTool('burden');
    await pressButton(METHOD_BUTTON.name);

    act(() => setWindowSize(TABLET));

    expect(screen.getByText('How this is calculated')).toBeOnTheScreen();
  });

  it('displays two panes once that sheet closes', async () => {
    await renderFurnaceTool('burden');
    await pressButton(METHOD_BUTTON.name);
    act(() => setWindowSize(TABLET));

    await pressButton('Close');

    expect(screen.getByTestId('result-pane')).toBeOnTheScreen();
  });
});

describe('ColumnGrid', () => {
  function ContainerWidth() {
    return <Text>{useContainerWidth()}</Text>;
  }

  it.each([
    [390, 1, 390],
    [820, 1, 420],
    [1196, 1, 412],
    [820, 2, 820],
  ])('provides a window of %d dp at font scale %d as columns of %d dp', (width, fontScale, expectedWidth) => {
    setWindowSize({ width, height: 900 }, fontScale);

    render(
      <ColumnGrid>
        <ContainerWidth />
      </ColumnGrid>,
    );

    expect(screen.getByText(String(expectedWidth))).toBeOnTheScreen();
  });
});
