import type { MethodNote } from '@/lib/display/methodNote';

export const WEAR_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Estimate',
    evidence: 'derived',
    text: 'Iron freezes at about 1,150 °C, so lining beyond that isotherm counts as lost. Steady conduction through the layers, with the wall’s curvature, extends the sensors’ temperatures to it. A pair gives the flux. A lone sensor takes the greater of the stave flux and its own flux to the water. A refused pair counts as two lone sensors, and the thinner applies. Not validated on a measured furnace.',
    formula:
      'U(T) = k₀·T + k₁·T² ÷ 2\nWall: s = R·ln(R ÷ (R − depth)); bottom: s = depth\nFlux = (U(hot) − U(cold)) ÷ (s of hot − s of cold)\nIsotherm s = s of hot + (U(freezing) − U(hot)) ÷ flux',
  },
  {
    title: 'Low bound',
    evidence: 'derived',
    text: 'Each sensor is moved by 3 °C and 5 mm to the thin side, a lone sensor’s flux is raised by a fifth, and the conductivity beyond the hot sensor is cut to 0.6. Against twelve calculated grooves the estimate always overstated the carbon. The low bound held for all twelve with the sensors level with the groove, but in only 10 of 24 cases at 0.5 m from it. It is no guarantee, and one sector says little about another.',
  },
  {
    title: 'Remaining carbon',
    evidence: 'derived',
    text: 'It is the least of the as-built carbon, any measured thickness and every low bound of the campaign, rounded down to 10 mm. It rises only after a recorded repair, exclusion or correction. The worn face is the least of the estimates, and skull is what today’s reading shows beyond it.  Nothing is interpolated between points, and no safe date is forecast.',
  },
  {
    title: 'Limits and faults',
    evidence: 'practice',
    text: 'The worst of carbon, flux, cold face, daily rise and shell sets the level. For a carbon better than ordinary, the typical flux and cold face are what it would show at 600, 400 and 300 mm. Green needs a faultless reading under 24 h old, and past highs or readings without a gap of over a week. A sensor is suspect when it reads below the water, jumps by 50 °C or does not change for three days. Amber and red stand behind a suspect sensor, and one that is lost after a rise is red.',
  },
];
