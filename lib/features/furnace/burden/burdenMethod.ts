import type { MethodNote } from '@/lib/display/methodNote';

export const MASS_BALANCE_NOTE: MethodNote = {
  title: 'Mass balance',
  evidence: 'derived',
  text: 'Iron and oxides in the dry charge and injected coal, less dust, leave as hot metal and slag. Hot metal is per charge, and rates are dry kg per tonne of hot metal. Nut coke and charcoal count as coke, and the fuel rate adds every injected fuel by its weight. The balance reproduces a published course case of the University of Science and Technology Beijing. Against a plant laboratory, expect differences of about 0.04 in B2, 0.5 points in Al₂O₃ and 0.35 in MgO.',
  formula: 'Slag SiO₂ = net SiO₂ − 2.139 × hot metal Si\nB2 = CaO ÷ SiO₂\nB4 = (CaO + MgO) ÷ (SiO₂ + Al₂O₃)',
};

export const BURDEN_METHOD_NOTES: readonly MethodNote[] = [
  MASS_BALANCE_NOTE,
  {
    title: 'Liquidus',
    evidence: 'derived',
    text: 'Our fit, with an RMS error of 17 °C, to four-oxide measurements by Osborn, DeVries, Prince and others. It covers B2 0.8 to 1.3, Al₂O₃ 10 to 25 % and MgO 4 to 14 %. Minor oxides lower a real slag’s liquidus by 20 to 40 °C.',
  },
  {
    title: 'Viscosity',
    evidence: 'published',
    text: 'Urbain’s model at 1,500 °C, with a mean error of 16 % on 104 measurements. It is shown only when the slag is known to be fully liquid at that temperature.',
  },
  {
    title: 'MgO/Al₂O₃',
    evidence: 'published',
    text: 'Shen (2020) advises 0.40 to 0.50 at 15 to 17 % Al₂O₃, and 0.45 to 0.55 above 18 %. The second band is applied from 17 %, unless you enter your own.',
  },
];

const MINOR_CALIBRATION_NOTE: MethodNote = {
  title: 'Calibration',
  evidence: 'derived',
  text: 'A week’s mean P, Mn, Ti and S each set one factor, so that the current burden reproduces them. At a working 630 m³ furnace, that cut the daily error in P from 0.017 to 0.004 points, which is no better than repeating last week’s mean. Slag sulphur is not used: that plant’s slag and metal held only 46 % of its sulphur.',
  formula: 'Alkali retained = load − slag × slag alkali − dust',
};

export const MINOR_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Phosphorus and manganese',
    evidence: 'published',
    text: 'A load is what the charge and the injected fuels bring per tonne of hot metal, and the net load is that less the dust. The hot metal takes all the net P, 70 % of the Mn and 80 % of the V (University of Science and Technology Beijing). At a working furnace the metal held about 90 % of the analysed P, so it is an upper estimate until you calibrate.',
  },
  {
    title: 'Sulphur and titanium',
    evidence: 'derived',
    text: 'Our fits to one 630 m³ furnace, with daily errors of 0.007 points in S and 0.006 in Ti. 5 % of the sulphur leaves in the gas, and silicon stands for temperature. The sulphur fit holds for B2 0.95 to 1.25 and 0.1 to 1.2 % Si: below that it gives a minimum, and above it nothing. It uses the calculated B2, not an entered slag analysis.',
    formula:
      'Ls = 29 × exp(5.2 × (B2 − 1.1)) × (Si ÷ 0.5)^0.58\nS = 0.95 × net S ÷ (10 + Ls × slag ÷ 100)\nTi recovery = Si ÷ (Si + 1.7)',
  },
  {
    title: 'Effect on the slag',
    evidence: 'derived',
    text: 'Once you enter a minor element for a charged material, the minor slag oxides and hot metal Fe are calculated from them, unless you enter those too. Above 3 % TiO₂ in the slag, liquidus and viscosity are marked unreliable.',
  },
  {
    title: 'Limits',
    evidence: 'practice',
    text: 'The typical limits are general practice, and every one is editable. Zinc and vanadium have not been checked against a furnace.',
  },
  MINOR_CALIBRATION_NOTE,
];
