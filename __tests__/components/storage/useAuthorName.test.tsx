import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderRoute } from '@/__tests__/support/renderRoute';
import { addCast, createSender } from '@/__tests__/support/testPhone';
import { useAuthorName } from '@/components/storage/useAuthorName';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

function AuthorRoute() {
  return <Text>{`${useAuthorName(CASTS_TABLE, 'earlier')}, ${useAuthorName(CASTS_TABLE, 'later')}`}</Text>;
}

it('returns the name only for a record that was created after the name was set', async () => {
  const { connection } = await createSender();
  await addCast(connection, '2027-03-10T06:00:00.000Z', null, { id: 'earlier' });
  await updatePreferences(connection, { userName: 'A shift' });
  await addCast(connection, '2027-03-10T09:00:00.000Z', null, { id: 'later' });

  await renderRoute(connection, 'author', AuthorRoute);

  expect(await screen.findByText('null, A shift')).toBeOnTheScreen();
});
