import type { UnitTemplates } from './repairTemplate';

export const GAS_CLEANING_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Renew wear parts during a furnace shutdown',
    supply: ['Supply of cones, nozzles and valves', 120],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Isolate, purge and test for gas', 1, 1],
      ['catcher', 'Patch the dust catcher lining', 3, 3, 'stop'],
      ['scrubber', 'Change scrubber cones and nozzles', 4, 4, 'stop'],
      ['valves', 'Overhaul valves and the demister', 3, 2, 'stop'],
      ['start', 'Leak test, purge and take gas', 1, 1, 'catcher', 'scrubber', 'valves'],
    ],
  },
  revamp: {
    summary: 'New scrubber internals, valves and turbine rotor',
    supply: ['Supply of internals and rotor', 270],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Isolate, purge and test for gas', 2, 1],
      ['wreck', 'Strip the scrubber', 5, 2, 'stop'],
      ['scrubber', 'Fit and coat the new internals', 14, 6, 'wreck'],
      ['catcher', 'Reline the dust catcher', 15, 3, 'stop'],
      ['turbine', 'Overhaul the recovery turbine', 18, 3, 'stop'],
      ['start', 'Leak test, purge and take gas', 4, 1, 'scrubber', 'catcher', 'turbine'],
    ],
  },
  rebuild: {
    summary: 'A new cyclone and scrubber on the same plot',
    supply: ['Supply and pre-assembly of vessels', 390],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Isolate, purge and test for gas', 3, 1],
      ['wreck', 'Demolish the old vessels', 14, 3, 'stop'],
      ['foundation', 'Adapt the foundations', 12, 2, 'wreck'],
      ['vessels', 'Lift in the cyclone and scrubber', 20, 6, 'foundation'],
      ['ducts', 'Connect gas and water mains', 18, 4, 'vessels'],
      ['controls', 'Install electrics and controls', 15, 2, 'vessels'],
      ['start', 'Leak test, purge and take gas', 8, 1, 'ducts', 'controls'],
    ],
  },
};

export const CAST_HOUSE_TEMPLATES: UnitTemplates = {
  repair: {
    summary: 'Reline one trough while the other tapholes cast',
    supply: ['Supply of castables', 60],
    productionLossPct: 0,
    outageTasks: [
      ['stop', 'Drain and cool the trough', 1, 0.5],
      ['wreck', 'Wreck the worn lining', 2, 2, 'stop'],
      ['lining', 'Cast the trough and runners', 3, 5, 'wreck'],
      ['machines', 'Service the clay gun and drill', 4, 2, 'stop'],
      ['granulation', 'Service granulation and pig casting', 5, 2, 'stop'],
      ['dry', 'Cure and dry out', 3, 1, 'lining'],
      ['start', 'Preheat and take the first cast', 1, 0.5, 'dry', 'machines', 'granulation'],
    ],
  },
  revamp: {
    summary: 'New machines, trough and fume hoods on one side',
    supply: ['Supply of gun, drill and hoods', 270],
    productionLossPct: 15,
    outageTasks: [
      ['stop', 'Drain and isolate one side', 2, 0.5],
      ['wreck', 'Remove machines and runners', 7, 2, 'stop'],
      ['trough', 'Build the trough and tilting runner', 20, 5, 'wreck'],
      ['machines', 'Erect the clay gun and drill', 16, 4, 'wreck'],
      ['granulation', 'Upgrade the slag granulation', 28, 4, 'stop'],
      ['hoods', 'Fit covers and fume hoods', 6, 2, 'trough', 'machines'],
      ['start', 'Dry out and take the first cast', 5, 1, 'hoods', 'granulation'],
    ],
  },
  rebuild: {
    summary: 'A new floor, runners, granulation and pig caster',
    supply: ['Supply of steelwork and machines', 365],
    productionLossPct: 100,
    outageTasks: [
      ['stop', 'Take the last cast and isolate', 3, 0.5],
      ['wreck', 'Demolish the floor and runners', 14, 3, 'stop'],
      ['floor', 'Build the floor and crane track', 24, 5, 'wreck'],
      ['trough', 'Build troughs and runners', 24, 4, 'floor'],
      ['machines', 'Erect machines and dedusting', 20, 4, 'floor'],
      ['granulation', 'Erect granulation and pig casting', 45, 5, 'wreck'],
      ['start', 'Dry out and take the first cast', 10, 1, 'trough', 'machines', 'granulation'],
    ],
  },
};
