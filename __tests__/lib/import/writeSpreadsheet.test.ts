import { read } from '@e965/xlsx';
import { writeSpreadsheet } from '@/lib/import/writeSpreadsheet';

it.each(['=1+1', '+SUM(A1)', '@cmd'])('writes "%s" as text and not as a formula', async (text) => {
  const workbook = read(await writeSpreadsheet([{ name: 'Data', rows: [[text]] }]), {
    cellHTML: false,
    cellText: false,
  });

  expect(workbook.Sheets.Data.A1).toEqual({ t: 's', v: text, r: expect.any(String) });
});
