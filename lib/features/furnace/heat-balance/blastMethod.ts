import type { MethodNote } from '@/lib/display/methodNote';

const HEAT_BALANCE_NOTE: MethodNote = {
  title: 'Heat balance',
  evidence: 'derived',
  text: 'Rist’s two-zone balance with NIST-JANAF constants, split at a reserve zone of 950 °C. The carbon, oxygen and heat balances of the lower zone give the dry coke and the dry air; the upper zone gives the top gas. Iron counts as metallic where its analysis has no room for oxygen. At a working 630 m³ furnace the uncalibrated coke rate was 9 % low, and the calibrated one within 20 kg/t nine times in ten. Silicon costs only its heat of reduction here, about 1.6 kg/t of coke per 0.1 %; the 4 kg/t in Compare periods includes the hotter hearth that comes with it.',
};

const CALIBRATION_NOTE: MethodNote = {
  title: 'Calibration',
  evidence: 'derived',
  text: 'The measured coke rate and CO utilisation give the shaft efficiency and the lower heat loss, and the top gas temperature gives the upper loss. Metered blast is used only without CO utilisation, because blast meters are often 10 % off. The three values absorb every error of weighing and analysis, and are then held per tonne of hot metal.',
};

export const CALIBRATION_METHOD_NOTES: readonly MethodNote[] = [CALIBRATION_NOTE, HEAT_BALANCE_NOTE];

export const BLAST_METHOD_NOTES: readonly MethodNote[] = [
  HEAT_BALANCE_NOTE,
  {
    title: 'Flame temperature',
    evidence: 'secondHand',
    text: 'RAFT = 1,559 + 0.839 × blast °C − 6.033 × humidity + 4,972 × oxygen − 3,150 × coal, with humidity in g, oxygen in Nm³ and coal in kg per Nm³ of air. It holds from 1,900 to 2,300 °C. Plant formulas differ by up to 155 °C, so set the green range to suit this one.',
  },
  {
    title: 'Raceway balance',
    evidence: 'derived',
    text: 'With gas, hydrogen, oil, tar or charcoal, the flame temperature and bosh gas come from a heat balance of the raceway, in which coke arrives at 1,500 °C and everything leaves as CO, H₂ and N₂. It reads about 4 % below the formula, so it has its own green range. Each injectant enters with its elements and its heat of cracking. No plant log with these fuels was available: calibrate, and read differences.',
    formula: 'Heat of gas = blast + 110.53 × CO + 29.4 × coke C − 241.83 × H₂O − cracking',
  },
  {
    title: 'Charcoal',
    evidence: 'practice',
    text: 'When charcoal is over half of the charged fuel, the reserve zone is at 800 °C and only fixed carbon counts. This has not been checked against a working furnace.',
  },
  {
    title: 'Tuyeres and bosh gas',
    evidence: 'secondHand',
    text: 'Velocity is the hot, compressed flow of air and oxygen over the open tuyere area. Energy is the kinetic power of one jet. The bosh gas index is bosh gas per m² of hearth. Raceway depth is a rough fit and has no status.',
    formula:
      'Bosh gas = 1.21 × air + 2 × oxygen + gas from steam and coal H\nRaceway m = 0.88 + 0.0029 × kW − 0.0176 × coal ÷ tuyeres',
  },
  CALIBRATION_NOTE,
  {
    title: 'Green ranges',
    evidence: 'practice',
    text: 'Every range and margin is editable. The bosh gas index has no status until you enter a limit, because two working furnaces were above the usual one on almost every day.',
  },
];
