import { FakeApiServer } from '@/__tests__/support/FakeApiServer';
import { createTestDevice, runBackup, runOnlineRestore } from '@/__tests__/support/testDevice';
import { findRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import { listLessonProgress, updateLessonProgress } from '@/lib/storage/tables/learning/lessonProgress';

test('a backup restores lesson progress on another device', async () => {
  const server = new FakeApiServer();
  const source = await createTestDevice(server);
  const target = await createTestDevice(server);
  const expected = { id: 'coke-quality', answerIndexes: [0, 2, 1], completedAt: '2027-01-05T08:00:00.000Z' };
  await updateLessonProgress(source.connection, expected.id, (progress) => ({ ...progress, ...expected }));

  await runBackup(source);
  await runOnlineRestore(target, await findRecoveryCode(source));

  expect(await listLessonProgress(target.connection)).toMatchObject([expected]);
});
