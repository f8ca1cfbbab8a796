import { selectUnits } from '@/__tests__/support/displayUnits';
import { addExampleDay, createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { buildProductionReport } from '@/lib/features/operations/daily-report/buildProductionReport';
import {
  listReportHeadlines,
  listReportRows,
  listReportTables,
  readDailyReport,
  readMonthlyReport,
} from '@/lib/features/operations/daily-report/dailyReport';
import { renderProductionText } from '@/lib/features/operations/daily-report/renderProductionText';
import { buildLogWorkbook } from '@/lib/features/operations/trends/buildLogWorkbook';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/operations/incidents';

let log;

const readReport = () =>
  readDailyReport(log.connection, log.furnaceBurden, '2027-01-12', getLogTime(13, '08:00'));
const readText = async () => renderProductionText(await readReport()).replaceAll('\u00A0', ' ');

beforeEach(async () => {
  log = await createLogDevice();
  await addExampleDay(log);
  await log.addDay(11, { outputT: 5200, cokeKgPerThm: 360, nutCokeKgPerThm: 30, coalKgPerThm: 150 });
  await log.addTargets({ outputT: 155_000, fuelKgPerThm: 540 });
});

it.each([
  'Hot metal 4,600 t (month 9,800, target 5,000)',
  'Fuel rate 552.5 kg/t (month 545.9, target 540.0)',
  'Month to date: 9,800 t in 2 days, 98.0 % of the target for those days.',
  '10 of 12 days have no output recorded.',
  '08:00 to 09:00: Tuyere or blowpipe. Blast off, 1.0 h lost.',
  'Wind rate: from normal blast and delays.',
])('writes "%s" in the message', async (expectedText) => {
  expect(await readText()).toContain(expectedText);
});

it('limits the message to under 1,200 characters', async () => {
  expect((await readText()).length).toBeLessThan(1200);
});

it('lists an incident that was still open when the day ended', async () => {
  const times = { startedAt: '2027-01-13T02:00:00.000Z', closedAt: '2027-01-13T07:00:00.000Z' };
  await log.addRecord(INCIDENTS_TABLE, {
    ...times,
    actionPlanId: 'slip',
    title: 'Slip',
    stepTexts: [],
    note: '',
  });

  expect(await readText()).toContain('[RED] Slip: since 13 Jan 02:00, still open.');
});

it('prompts a leak check after a rise in H₂', async () => {
  for (const [day, topGasH2Pct] of [
    [10, 3.4],
    [11, 3.6],
    [12, 4.6],
  ])
    await log.addDay(day, { topGasH2Pct });

  expect(await readText()).toContain('[AMBER] Top gas H₂ rose to 4.6 % on 12 Jan, from 3.5 %');
});

it('escapes a note in the PDF', async () => {
  await log.addDay(12, {}, { note: '<b>Ladle 7</b>' });

  expect(renderReportHtml(buildProductionReport(await readReport()), new Date())).toContain(
    '&lt;b&gt;Ladle 7',
  );
});

describe.each(['si', 'us'])('in %s units', (system) => {
  beforeEach(() => selectUnits(system));
  const toNumber = (text) => (text === '–' ? null : Number(text.replaceAll(',', '')));

  it('returns the same day and month figures on the screen and in the spreadsheet', async () => {
    const report = await readReport();
    const { rows } = buildLogWorkbook(report.period)[0];
    const screenRows = listReportTables(report).flatMap((table) => table.rows);
    const sheetRows = screenRows.map(([heading]) => [
      heading,
      ...rows.slice(-2).map((row) => row[rows[0].indexOf(heading)]),
    ]);

    expect(sheetRows).toEqual(
      screenRows.map(([heading, day, month]) => [heading, toNumber(day), toNumber(month)]),
    );
  });

  it('returns every row of the screen in the PDF', async () => {
    const report = await readReport();
    const pdfRows = buildProductionReport(report).sections.flatMap((section) => section.rows ?? []);

    expect(pdfRows).toEqual(expect.arrayContaining(listReportTables(report).flatMap((table) => table.rows)));
  });

  it('returns the same fuel rate on the screen and in the message', async () => {
    const report = await readReport();
    const { value, unit } = listReportHeadlines(report)[1];

    expect(await readText()).toContain(`Fuel rate ${value} ${unit}`);
  });
});

it('returns the same month in the monthly report as in the last daily one', async () => {
  const monthly = await readMonthlyReport(
    log.connection,
    log.furnaceBurden,
    '2027-01',
    getLogTime(13, '05:59'),
  );
  const listMonthValues = (report) =>
    listReportRows(report)
      .map(({ month }) => month)
      .slice(0, 12);

  expect(listMonthValues(monthly)).toEqual(listMonthValues(await readReport()));
});
