import { selectUnits } from '@/__tests__/support/displayUnits';
import {
  applyImport,
  applyRows,
  openBurden,
  openRecord,
  openSampleBurden,
  previewImport,
  TODAY,
} from '@/__tests__/support/importBlends';
import { readRecords, readTable, readWithAnswer } from '@/__tests__/support/importFiles';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { createPlantTarget } from '@/lib/features/plants/cases/createPlantTarget';

async function importCoke(content) {
  const { furnace, materials } = await applyImport(content, openSampleBurden());
  return resolveMaterial(
    materials.find(({ type }) => type === 'coke'),
    furnace,
  );
}

it.each([
  ['MnO', 0.2, 'mn', 0.1549],
  ['MnO2', 0.2, 'mn', 0.1264],
  ['P2O5', 0.2, 'p', 0.0873],
  ['SO3', 0.2, 's', 0.0801],
  ['ZnO', 0.02, 'zn', 0.0161],
  ['V2O5', 0.2, 'v', 0.112],
  ['Ti', 0.2, 'tio2', 0.3337],
  ['K', 0.2, 'k2o', 0.2409],
  ['Na', 0.2, 'na2o', 0.2696],
  ['Al', 1, 'al2o3', 1.89],
  ['Ca', 1, 'cao', 1.4],
  ['Mg', 1, 'mgo', 1.66],
  ['Zn (ppm)', 60, 'zn', 0.006],
  ['Zn g/t', 60, 'zn', 0.006],
  ['K2O+Na2O', 0.09, 'k2o', 0.06],
  ['Total alkali', 0.09, 'na2o', 0.03],
  ['Фосфор', 0.05, 'p', 0.05],
  ['FeO', 9.1, 'feo', 9.1],
  ['LOI', 3.4, 'boundWater', 3.4],
])('reads %s of %s in a lump ore as %s %s', async (heading, value, key, expected) => {
  expect((await readRecords(`Material;SiO2;${heading}\nLump ore;4;${value}`))[0][key]).toBe(expected);
});

it('prefers the stored form where a sheet gives both', async () => {
  expect(await readRecords('Material;Fe;P;P2O5\nSinter;55;0.05;0.2')).toMatchObject([{ p: 0.05 }]);
});

it('ignores the loss on ignition of a flux', async () => {
  expect((await readRecords('Material;CaO;LOI\nLimestone;51;42'))[0]).not.toHaveProperty('boundWater');
});

it('converts an analysis on the ignited basis', async () => {
  expect(
    await readRecords('Analysis on ignited basis\nMaterial;CaO;SiO2;LOI\nLimestone;90;5;42'),
  ).toMatchObject([{ cao: 52.2, sio2: 2.9 }]);
});

it('returns no question for a table of only minor elements', async () => {
  expect((await readTable('Material;P;S\nSinter;0.055;0.015')).questions).toEqual([]);
});

it('prompts which of two FeO columns adds to the iron', async () => {
  expect(await readWithAnswer('Material;Fe2O3;FeO;FeO\nSinter;70;9;0.3', 'FeO: 9')).toMatchObject([
    { fe: 55.95 },
  ]);
});

it('finds no materials in a table of hot metal analyses', async () => {
  await expect(readTable('Cast;Si;Mn;S\n101;0.5;0.3;0.04')).rejects.toThrow('noTable');
});

describe('a coke', () => {
  it.each([
    ['columns in ash', 'Material;Ash;SiO2 in ash;Al2O3 in ash\nCoke;12;55;28'],
    ['a merged group heading', ';;Ash analysis;Ash analysis\nMaterial;Ash;SiO2;Al2O3\nCoke;12;55;28'],
    ['a group heading over one column', ';;Ash analysis;\nMaterial;Ash;SiO2;Al2O3\nCoke;12;55;28'],
    ['a Chinese group heading', ';;灰成分;灰成分\n名称;灰分;SiO2;Al2O3\n焦炭;12;55;28'],
    ['the size of its oxides alone', 'Material;Ash;SiO2;Al2O3\nCoke;12;55;28'],
  ])('has oxides of ash × ash content, with %s', async (_description, content) => {
    expect(await importCoke(content)).toMatchObject({
      sio2: expect.closeTo(6.6),
      al2o3: expect.closeTo(3.36),
    });
  });

  it('preserves its sulphur as per cent of the coke beside an ash analysis', async () => {
    expect((await importCoke('Material;Ash;S;SiO2;SO3\nCoke;12;0.65;55;2')).s).toBe(0.65);
  });

  it('has the fixed carbon that its ash and volatile matter leave', async () => {
    expect((await importCoke('Material;Ash;VM\nCoke;13;1.2')).c).toBeCloseTo(85.8);
  });

  it('has volatile matter, and no vanadium, under "V" beside ash', async () => {
    expect(await readRecords('Material;Ash;V\nCoke;12;1.2')).toMatchObject([{ volatileMatter: 1.2 }]);
  });

  it('is converted from the wet basis in the columns that say so', async () => {
    expect(await readRecords('Material;Moisture;Ash (ar);S (db)\nCoke;5;11.4;0.6')).toMatchObject([
      { ash: 12, s: 0.6 },
    ]);
  });

  it('starts deselected under "ash analysis" with oxides too low for an ash', async () => {
    expect(await readRecords('Coke ash analysis\nMaterial;SiO2;Al2O3\nCoke;6.9;3.4')).toEqual([]);
  });
});

it('converts the ash analysis of a breeze, which has no inputs for it', async () => {
  const store = openRecord(createPlantCase('sinter', 'Mix'), createPlantTarget);

  const { additives } = await applyImport('Material;Ash;SiO2;Al2O3\nCoke breeze;12;55;28', store);

  expect(additives[2]).toMatchObject({ sio2: 6.6, al2o3: 3.36 });
});

describe('the injected coal', () => {
  it('receives its analysis', async () => {
    const { burden } = await applyImport('Material;Ash;C;S\nPCI coal;9.5;82;0.45', openSampleBurden());

    expect(burden.inputs).toMatchObject({ coalAsh: 9.5, coalC: 82, coalS: 0.45 });
  });

  it('does not take fixed carbon as its total carbon', async () => {
    expect(
      (await applyImport('Material;Ash;FC\nPCI coal;9.5;70', openSampleBurden())).burden.inputs.coalC,
    ).toBeNull();
  });
});

describe('a price', () => {
  async function importPrice(heading, text, currency) {
    const store = openBurden(createSampleFurnace(), currency);
    await applyImport(`Material;${heading}\nSinter;${text}`, store);
    return store.costs.record.pricesByMaterial[store.record.materials[0].id];
  }

  it.each([
    ['Price', '110', 'USD', 110],
    ['Price ($/t)', '110', 'USD', 110],
    ['Price per tonne', '110', 'USD', 110],
    ['Price/t', '$110', 'USD', 110],
    ['Cost Rs/MT', '9200', 'INR', 9200],
    ['Price (INR/kg)', '9.2', 'INR', 9200],
    ['单价（元/吨）', '850', 'CNY', 850],
    ['Цена, руб/т', '7400', 'RUB', 7400],
    ['Price (USD/NT)', '100', 'USD', expect.closeTo(110.23)],
    ['Price (EUR/t)', '110', 'USD', undefined],
  ])('under "%s" of %s in %s is stored as %s', async (heading, text, currency, expected) => {
    expect(await importPrice(heading, text, currency)).toEqual(expected);
  });

  it('without a unit is per net ton in US units', async () => {
    selectUnits('us');

    expect(await importPrice('Price', '100', 'USD')).toBeCloseTo(110.23);
  });

  it('is removed by Undo', async () => {
    const store = openSampleBurden();
    const oldCosts = store.costs.record;

    applyRows(
      store,
      (await previewImport('Material;Price\nSinter;110\nPCI;140', store.target)).selectedRows,
    )();

    expect(store.costs.record).toEqual(oldCosts);
  });
});

describe('the date of an analysis', () => {
  it.each([
    ['a column', 'Date;Material;Fe\n14.05.2026;Sinter;56', '2026-05-14'],
    ['a title', 'Sample date: 14-May-2026\nMaterial;Fe\nSinter;56', '2026-05-14'],
    [
      'a row of materials in columns',
      'Material;Sinter;Pellet\nDate;2026-05-14;2026-05-15\nFe;56;64\nSiO2;5;4',
      '2026-05-14',
    ],
    ['a serial number', 'Date;Material;Fe\n46156;Sinter;56', '2026-05-14'],
    ['nothing', 'Material;Fe\nSinter;56', TODAY],
    ['a charge sheet', 'Date;Material;Weight kg\n14.05.2026;Sinter;45000', null],
  ])('follows %s', async (_description, content, expected) => {
    expect((await applyImport(content, openSampleBurden())).materials[0].analyzedOn).toBe(expected);
  });

  it('is asked about where day and month can be swapped', async () => {
    expect((await readTable('Date;Material;Fe\n04/05/2026;Sinter;56')).questions).toMatchObject([
      { text: 'Which date is “04/05/2026”?' },
    ]);
  });

  it('deselects a row that is older than the stored analysis', async () => {
    const burden = await applyImport('Date;Material;Fe\n2026-05-14;Sinter;56', openSampleBurden());

    const { selectedRows } = await previewImport(
      'Date;Material;Fe\n2026-05-01;Sinter;55',
      openBurden(burden).target,
    );

    expect(selectedRows).toEqual([]);
  });
});

it('stacks materials that stand side by side under their names', async () => {
  const records = await readRecords(';Sinter;;Pellet;\nDate;Fe;SiO2;Fe;SiO2\n2026-05-14;55;5;64;4');

  expect(records).toMatchObject([
    { name: 'Sinter', fe: 55, sio2: 5 },
    { name: 'Pellet', fe: 64, sio2: 4 },
  ]);
});

it('reads a Spanish sheet without its total', async () => {
  const records = await readRecords(
    'Materia prima;Hierro total;Sílice;Humedad;Cantidad (t)\nMineral calibrado;62,5;3,1;4,1;8\nPélets;64;4;1;12,5\nTotales;63;3,6;2;20,5',
  );

  expect(records).toMatchObject([
    { type: 'ore', fe: 62.5, sio2: 3.1, moisture: 4.1, chargeKg: 8000 },
    { type: 'pellet' },
  ]);
});
