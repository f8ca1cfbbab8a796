import { AccessibilityInfo } from 'react-native';
import { advanceTime, fillField, renderFurnaceTool } from '@/__tests__/support/renderApp';

const announce = AccessibilityInfo.announceForAccessibility;

let connection;
beforeEach(async () => {
  ({ connection } = await renderFurnaceTool('burden'));
  announce.mockClear();
});

it('announces the error of a field', async () => {
  await fillField('Sinter weight', '1.2.3');
  await advanceTime(1000);

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/number/)]]);
});

it('omits an error that the next keystroke corrects', async () => {
  await fillField('Sinter weight', '1.2.3');
  await fillField('Sinter weight', '');
  await advanceTime(1000);

  expect(announce).not.toHaveBeenCalled();
});

it('announces a failed write', async () => {
  jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

  await fillField('Sinter weight', '47000');
  await advanceTime(1000);
  await advanceTime(1000);

  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^Your last change is not saved/));
});
