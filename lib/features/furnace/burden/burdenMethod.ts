import type { MethodNote } from '@/lib/display/methodNote';

export const MASS_BALANCE_NOTE: MethodNote = {
  title: 'Mass balance',
  evidence: 'derived',
  text: 'Iron and oxides in the dry charge and injected coal, less dust, leave as hot metal and slag. Hot metal is per charge, and rates are dry kg per tonne of hot metal. The balance reproduces a published course case of the University of Science and Technology Beijing. Against a plant laboratory, expect differences of about 0.04 in B2, 0.5 points in Al₂O₃ and 0.35 in MgO.',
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
    text: 'Shen (2020) advises 0.40 to 0.50 at 15 to 17 % Al₂O₃, and 0.45 to 0.55 above 18 %. The second band is applied from 17 %.',
  },
];
