import type { MethodNote } from '@/lib/display/methodNote';

export const HEARTH_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Iron and slag balance',
    evidence: 'derived',
    text: 'What the furnace has made since the last dry cast, less what was tapped, fills the space between the coke lumps. Slag floats on the iron, so amber (70 %) and red (90 % of the tuyere height) apply to the top of the slag. Porosity and residual slag are tuned, not measured: the level is an estimate.',
    formula:
      'Iron = (made − tapped) ÷ 7.0 ÷ (area × porosity)\nSlag = residual + (made − tapped) ÷ 2.6 ÷ (area × porosity)',
  },
  {
    title: 'Casts',
    evidence: 'practice',
    text: 'A cast without a weight counts as flow × duration, and removes no slag until slag has started. Only a dry cast resets the balance. An open cast counts as closed, until you confirm it, once it should have emptied the hearth, once it outlasts the longest usual cast, or once the status would be red had it closed at your last entry. After 4 hours with no entry, no level is shown, and the status stays amber until you answer. A typed tapped total replaces the casts before it, until one of them is corrected.',
  },
  {
    title: 'Delays and the recent output',
    evidence: 'practice',
    text: 'While no production is entered, the rate is the output per hour on blast of the last 7 days, at least three of them recorded. With the blast off, nothing is made, the clocks wait, and the status is never green. Once a stop is an hour unconfirmed, or a cast opens, production counts again from the last confirmation until you answer. A stop with an end time needs no hourly answer. A reduced blast keeps the full rate until you enter a lower one.',
  },
  {
    title: 'Clock limits',
    evidence: 'practice',
    text: 'The status is the worse of the level and the clock. One taphole: amber after 60 min closed, red after 90. Several: 30 and 60 min with all closed, or 60 and 90 min without slag. It is also amber until you enter the production or record three days of output, once the danger level is nearer than the time to open a taphole, when a cast that was not dry adds up to an empty hearth, and when a rate below half of rated output is over 4 hours old.',
  },
];
