import type { UnitTemplates } from './repairTemplate';

export const SINTER_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Capital repair of strand, breaker, fan and cooler',
    supply: ['Supply of grate bars and wear parts', 120],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Empty the strand and isolate', 1, 0.5],
      ['pallets', 'Change grate bars and seals', 8, 4, 'stop'],
      ['hood', 'Reline and dry the ignition hood', 10, 2, 'stop'],
      ['breaker', 'Renew the breaker and crash deck', 6, 2, 'stop'],
      ['fan', 'Overhaul the fan and precipitator', 12, 4, 'stop'],
      ['cooler', 'Repair the cooler and screens', 9, 3, 'stop'],
      ['start', 'Cold run and light up', 2, 0.5, 'pallets', 'hood', 'breaker', 'fan', 'cooler'],
    ],
  },
  revamp: {
    summary: 'New pallets, wind boxes, ignition hood and controls',
    supply: ['Supply of pallets, hood and fan', 330],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Empty the strand and isolate', 2, 0.5],
      ['wreck', 'Remove pallets and wind boxes', 12, 2, 'stop'],
      ['windBoxes', 'Fit wind boxes and tracks', 24, 4, 'wreck'],
      ['pallets', 'Fit pallets and the drive', 20, 4, 'windBoxes'],
      ['hood', 'Erect the ignition hood and feeder', 18, 2, 'windBoxes'],
      ['fan', 'Upgrade the fan and precipitator', 50, 4, 'stop'],
      ['cooler', 'Rebuild the cooler', 48, 4, 'stop'],
      ['test', 'Test the controls and run cold', 7, 1, 'pallets', 'hood', 'fan', 'cooler'],
      ['start', 'Dry out and run hot trials', 5, 0.5, 'test'],
    ],
  },
  rebuild: {
    summary: 'A new machine and cooler in place of the old',
    supply: ['Supply of the machine and cooler', 420],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Empty the plant and isolate', 5, 0.5],
      ['wreck', 'Demolish the machine and cooler', 45, 2, 'stop'],
      ['civil', 'Build foundations and structures', 90, 5, 'wreck'],
      ['machine', 'Erect the strand and hood', 110, 6, 'civil'],
      ['cooler', 'Erect the cooler and screens', 95, 4, 'civil'],
      ['fan', 'Erect the fan and gas cleaning', 100, 4, 'civil'],
      ['controls', 'Finish electrics and controls', 45, 3, 'machine', 'cooler', 'fan'],
      ['start', 'Run cold and hot trials', 35, 1, 'controls'],
    ],
  },
};

export const PELLET_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Annual repair of hood lining, pallets, fans and mills',
    supply: ['Supply of refractories and grate bars', 120],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Empty and cool the machine', 3, 0.5],
      ['lining', 'Repair the hood and burner ports', 12, 5, 'stop'],
      ['pallets', 'Change grate bars and seals', 9, 3, 'stop'],
      ['fans', 'Overhaul the process fans', 10, 3, 'stop'],
      ['mills', 'Reline the mills and discs', 8, 2, 'stop'],
      ['test', 'Cold run', 1, 0.5, 'lining', 'pallets', 'fans', 'mills'],
      ['start', 'Dry out and heat up', 5, 1, 'test'],
    ],
  },
  revamp: {
    summary: 'New hood lining, burners, pallets and controls',
    supply: ['Supply of pallets, burners and fans', 330],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Empty and cool the machine', 4, 0.5],
      ['wreck', 'Wreck the hood lining', 12, 2, 'stop'],
      ['lining', 'Reline the hood and ducts', 32, 6, 'wreck'],
      ['burners', 'Fit burners and instruments', 8, 2, 'lining'],
      ['pallets', 'Renew pallets and wind boxes', 34, 4, 'wreck'],
      ['fans', 'Upgrade fans, discs and screens', 45, 4, 'stop'],
      ['test', 'Test the controls and run cold', 5, 1, 'burners', 'pallets', 'fans'],
      ['start', 'Dry out and heat up', 9, 1, 'test'],
    ],
  },
  rebuild: {
    summary: 'A new indurating machine and balling line',
    supply: ['Supply of the indurating machine', 420],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Empty and cool the machine', 5, 0.5],
      ['wreck', 'Demolish the machine', 40, 2, 'stop'],
      ['civil', 'Build foundations and structures', 80, 5, 'wreck'],
      ['machine', 'Erect the grate and hood', 100, 6, 'civil'],
      ['lining', 'Line the hood and ducts', 65, 4, 'machine'],
      ['discs', 'Erect discs, fans and gas cleaning', 130, 4, 'civil'],
      ['controls', 'Install electrics and controls', 55, 3, 'machine'],
      ['start', 'Run cold trials and heat up', 40, 1, 'lining', 'discs', 'controls'],
    ],
  },
};

export const COKE_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Through-wall repair while the other ovens work',
    supply: ['Supply of silica shapes', 180],
    productionLossPct: 10,
    outageTasks: [
      ['stop', 'Empty the repair and buffer ovens', 2, 0.5],
      ['brace', 'Insulate and brace the hot walls', 3, 1, 'stop'],
      ['wreck', 'Wreck the walls and roof', 5, 2, 'brace'],
      ['walls', 'Lay the new walls and roof', 18, 7, 'wreck'],
      ['doors', 'Overhaul doors, frames and buckstays', 14, 2, 'wreck'],
      ['heat', 'Heat up the new walls', 15, 1, 'walls', 'doors'],
      ['start', 'Seal and charge', 2, 0.5, 'heat'],
    ],
  },
  revamp: {
    summary: 'Hot repair of end flues, bracing and doors, in groups',
    supply: ['Supply of silica, doors and bracing', 270],
    productionLossPct: 30,
    outageTasks: [
      ['stop', 'Lengthen the cycle and isolate a group', 10, 0.5],
      ['firstHalf', 'Rebuild end flues, first half', 110, 7, 'stop'],
      ['secondHalf', 'Rebuild end flues, second half', 110, 7, 'firstHalf'],
      ['doors', 'Change buckstays, frames and doors', 200, 4, 'stop'],
      ['main', 'Renew standpipes and collecting main', 150, 3, 'stop'],
      ['machines', 'Overhaul the oven machines', 120, 2, 'stop'],
      ['heat', 'Regulate the heating', 25, 1, 'secondHalf', 'doors', 'main'],
      ['start', 'Return to the normal cycle', 15, 0.5, 'heat', 'machines'],
    ],
  },
  rebuild: {
    summary: 'Cold rebuild of the battery from the pad up',
    supply: ['Supply of the first refractories', 365],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Push empty, purge and cool', 40, 0.5],
      ['wreck', 'Demolish to the pad', 110, 2, 'stop'],
      ['pad', 'Repair the pad and flues', 130, 3, 'wreck'],
      ['brickwork', 'Lay regenerators, walls and roof', 380, 10, 'pad'],
      ['bracing', 'Erect bracing, doors and gas mains', 130, 4, 'brickwork'],
      ['machines', 'Erect oven machines and quenching', 360, 4, 'pad'],
      ['heat', 'Heat up the battery', 90, 1.5, 'bracing'],
      ['start', 'Charge and push the first coke', 20, 0.5, 'heat', 'machines'],
    ],
  },
};
