import type { MethodNote } from '@/lib/display/methodNote';

export const CIRCUIT_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Heat load',
    evidence: 'derived',
    text: 'The heat that the water carries away, within 1 % for water from 20 to 50 °C. It does not apply to evaporative cooling, and it understates an open spray. An area that you have not entered comes from the furnace profile. A circuit’s mean hides a hot stave inside it. Not validated on a measured furnace.',
    formula:
      'Load = flow × density × specific heat × (outlet − inlet)\nFlux = load ÷ area\nVelocity = flow ÷ (pipes × π/4 × bore²)',
  },
  {
    title: 'Small rises',
    evidence: 'derived',
    text: 'Two thermometers and a flow meter of 5 % set the uncertainty. Up to 20 % the load is shown with it. Up to 50 % it is rough, and its upper end sets the status. Beyond that it has no value and is never green, but its nominal flux still raises an alarm. Ordinary thermometers cannot measure one hearth stave.',
    formula: 'Uncertainty = √((1.414 × accuracy ÷ rise)² + 0.05²)',
  },
  {
    title: 'Limits',
    evidence: 'practice',
    text: 'Flux, body, rise, outlet and velocity have typical limits by cooler and zone, which your own replace. Velocity is amber below the minimum and red below half of it. Zero flow is red. Green needs a complete reading under 24 h old. Amber and red stand until a later reading of the same value clears them. A round never replaces the plant’s alarms.',
  },
  {
    title: 'Required flow',
    evidence: 'derived',
    text: 'The greater of the flow that holds the design load to the allowed rise, and the flow at the minimum velocity.',
  },
];

export const PATTERN_METHOD_NOTE: MethodNote = {
  title: 'Patterns above the tuyeres',
  evidence: 'practice',
  text: 'Each quadrant is divided by the median of the other three: above 1.5 is hot, and below 0.6 for three days is cold. The whole wall is compared in the same way with its median of the 30 days before, of which seven must have readings. A spike is twice that median, and back under 1.3 times within 12 h. Daily scatter is large, so a pattern only suggests its cause.',
};

export const LEAK_METHOD_NOTE: MethodNote = {
  title: 'Leak balance',
  evidence: 'derived',
  text: 'Warming water expands and hides a leak, so the balance is of mass. It holds for a closed loop from 15 to 70 °C, and its uncertainty is for an error of 1 °C and 10 mm. The last interval, the shortest one that is precise enough and the last day are all checked. A loss beyond the normal one is amber above twice the uncertainty. It is red above 500 kg/h, once 4 t has gone, or with the blast off. The balance can never show that there is no leak. The coke figure assumes that all the water reaches the lower furnace.',
  formula:
    'Mass = density × (loop volume + tank area × level)\nLoss = (mass before − mass after + make-up − drained) ÷ hours\nCoke = 0.95 × excess loss ÷ output',
};

export const TANK_METHOD_NOTE: MethodNote = {
  title: 'Emergency tank',
  evidence: 'derived',
  text: 'Diesel pumps get no credit. Under 30 min is amber and under 10 min red, which is practice. The blast must stay 50 kPa below the pressure of the water at the tuyeres. Pipe friction lowers that pressure, and is not counted.',
  formula: 'Time = usable volume ÷ emergency flow\nHighest blast pressure = density × g × height − margin',
};

export const COOLING_METHOD_NOTES = [
  ...CIRCUIT_METHOD_NOTES,
  PATTERN_METHOD_NOTE,
  LEAK_METHOD_NOTE,
  TANK_METHOD_NOTE,
];
