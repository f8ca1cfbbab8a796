import type { UnitTemplates } from './repairTemplate';

export const YARD_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Overhaul one reclaimer and its conveyor route',
    supply: ['Supply of belts, buckets and idlers', 90],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Fill the bins and isolate the route', 1, 0.5],
      ['wheel', 'Overhaul the bucket wheel and slew', 9, 4, 'stop'],
      ['belts', 'Change belts and idlers', 6, 3, 'stop'],
      ['chutes', 'Reline chutes and the tippler hopper', 7, 2, 'stop'],
      ['start', 'Run empty and loaded trials', 2, 0.5, 'wheel', 'belts', 'chutes'],
    ],
  },
  revamp: {
    summary: 'New slew bearing, drives, rails and controls',
    supply: ['Supply of bearing and drives', 270],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Clear the bed and isolate', 5, 0.5],
      ['slew', 'Jack up and change the slew bearing', 22, 5, 'stop'],
      ['drives', 'Renew drives and controls', 25, 4, 'slew'],
      ['rails', 'Relay the machine rails', 35, 3, 'stop'],
      ['belts', 'Upgrade conveyors and dust sprays', 40, 4, 'stop'],
      ['start', 'Run empty and loaded trials', 8, 1, 'drives', 'rails', 'belts'],
    ],
  },
  rebuild: {
    summary: 'New beds, machines and tippler, half the yard at a time',
    supply: ['Supply of yard machines and tippler', 420],
    productionLossPct: 5,
    outageTasks: [
      ['stop', 'Run down the stock', 20, 0.5],
      ['firstBeds', 'Rebuild beds and tracks, first half', 70, 4, 'stop'],
      ['firstMachines', 'Erect machines, first half', 90, 5, 'firstBeds'],
      ['secondBeds', 'Rebuild beds and tracks, second half', 70, 4, 'firstMachines'],
      ['secondMachines', 'Erect machines, second half', 90, 5, 'secondBeds'],
      ['tippler', 'Replace the wagon tippler', 150, 4, 'stop'],
      ['start', 'Run trials and rebuild the stock', 25, 1, 'secondMachines', 'tippler'],
    ],
  },
};

export const POWER_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Boiler and turbine overhaul, on grid power',
    supply: ['Supply of tubes, seals and bearings', 120],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Shut down, purge and cool', 4, 0.5],
      ['boiler', 'Repair tubes and burners', 14, 4, 'stop'],
      ['turbine', 'Open and overhaul the turbine', 18, 5, 'stop'],
      ['generator', 'Test the generator and protection', 10, 2, 'stop'],
      ['test', 'Hydraulic test and inspection', 2, 0.5, 'boiler'],
      ['start', 'Light up and synchronise', 3, 0.5, 'test', 'turbine', 'generator'],
    ],
  },
  revamp: {
    summary: 'New superheater, burners, rotor and controls',
    supply: ['Supply of rotor and pressure parts', 390],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Shut down, purge and cool', 5, 0.5],
      ['boiler', 'Replace superheater and burners', 55, 6, 'stop'],
      ['turbine', 'Fit the new rotor and blades', 50, 5, 'stop'],
      ['condenser', 'Retube the condenser', 30, 2, 'stop'],
      ['controls', 'Renew the controls', 45, 2, 'stop'],
      ['test', 'Hydraulic test and steam blowing', 10, 1, 'boiler', 'controls'],
      ['start', 'Synchronise and load test', 5, 0.5, 'test', 'turbine', 'condenser'],
    ],
  },
  rebuild: {
    summary: 'A new boiler and turbine in the old building',
    supply: ['Supply of boiler and turbine', 480],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Shut down, purge and isolate', 7, 0.5],
      ['wreck', 'Demolish the boiler and turbine', 53, 2, 'stop'],
      ['foundation', 'Renew the foundations', 60, 3, 'wreck'],
      ['boiler', 'Erect the boiler', 210, 8, 'foundation'],
      ['turbine', 'Erect the turbine and generator', 150, 5, 'foundation'],
      ['controls', 'Install electrics and controls', 50, 3, 'turbine'],
      ['start', 'Test, blow steam and synchronise', 60, 1, 'boiler', 'controls'],
    ],
  },
};

export const WATER_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Clean and overhaul one stream, on stand-by supply',
    supply: ['Supply of filter media and pump spares', 60],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Prove the emergency supply and drain', 2, 0.5],
      ['clarifier', 'Desludge and repair the clarifier', 8, 3, 'stop'],
      ['filters', 'Change the filter media', 5, 2, 'stop'],
      ['pumps', 'Overhaul pumps and tower fans', 7, 3, 'stop'],
      ['start', 'Refill and test the water', 2, 0.5, 'clarifier', 'filters', 'pumps'],
    ],
  },
  revamp: {
    summary: 'New pumps, tower fill, dosing and controls',
    supply: ['Supply of pumps and tower fill', 210],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Lay bypasses and prove them', 6, 1],
      ['towers', 'Renew the cooling towers, cell by cell', 42, 5, 'stop'],
      ['pumps', 'Replace pumps and valves', 30, 4, 'stop'],
      ['clarifier', 'Refit clarifiers and filters', 36, 3, 'stop'],
      ['controls', 'Install dosing and controls', 18, 2, 'pumps'],
      ['start', 'Flush, passivate and change over', 6, 1, 'towers', 'clarifier', 'controls'],
    ],
  },
  rebuild: {
    summary: 'New basins, towers and pump house, on temporary supply',
    supply: ['Supply of treatment equipment', 300],
    productionLossPct: 5,
    outageTasks: [
      ['stop', 'Change over to temporary supply', 15, 2],
      ['wreck', 'Demolish basins and towers', 30, 2, 'stop'],
      ['civil', 'Build basins and the pump house', 100, 7, 'wreck'],
      ['towers', 'Erect towers, clarifiers and filters', 70, 5, 'civil'],
      ['pumps', 'Install pumps, pipes and controls', 75, 5, 'civil'],
      ['start', 'Flush, passivate and change over', 20, 1, 'towers', 'pumps'],
    ],
  },
};
