import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addFurnace, createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { listRecords } from '@/lib/storage/records';
import { createLogWriter, getLogTime } from './logRecords';
import { advanceTime, renderApp } from './renderApp';

/** Renders `toolPath` of "BF 2", or Home for null, at 10:30 on 13 January 2027. The furnace is on the phone's UTC clock. */
export async function renderLog(toolPath, seedLog = async (_log) => {}) {
  jest.useFakeTimers();
  const sample = createSampleFurnace();
  const furnaceBurden = {
    ...sample,
    furnace: { ...sample.furnace, name: 'BF 2', isSample: false, timeZone: 'UTC' },
  };
  const app = await renderApp('/more/about', {
    async seed(connection) {
      await addFurnace(connection, furnaceBurden);
      await seedLog(createLogWriter(connection, furnaceBurden));
    },
  });
  await setLogClock(13, '10:30');
  const openTool = async (path) => {
    act(() => router.navigate(path === null ? '/' : `/furnace/${furnaceBurden.furnace.id}/${path}`));
    await advanceTime(1000);
  };
  await openTool(toolPath);
  return { ...app, openTool, listStored: (table) => listRecords(app.connection, table) };
}

export async function setLogClock(day, time) {
  jest.setSystemTime(getLogTime(day, time));
  await advanceTime(1000);
}
