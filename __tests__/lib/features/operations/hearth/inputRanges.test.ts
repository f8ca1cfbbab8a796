import fc from 'fast-check';
import { applyEdits, enterRate, enterTapped } from '@/__tests__/support/hearthEdits';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  evaluateLog,
  getTimeMs,
  SMALL_FURNACE,
} from '@/__tests__/support/shiftRecords';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { getCastWeight } from '@/lib/features/operations/casts/castWeights';
import { getLadleAdvice } from '@/lib/features/operations/casts/ladleAdvice';
import { buildHearthDrawing } from '@/lib/features/operations/hearth/buildHearthDrawing';
import { buildLevelChart } from '@/lib/features/operations/hearth/buildLevelChart';
import { getHeadlineFigure } from '@/lib/features/operations/hearth/hearthFigures';
import { HEARTH_SETTING_INPUTS, READING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';

it('returns only finite numbers across the input ranges', () => {
  const arbitraries = [FURNACE_INPUTS, HEARTH_SETTING_INPUTS, READING_INPUTS].map(createInputsArbitrary);
  fc.assert(
    fc.property(
      fc.nat(240),
      ...arbitraries,
      (minutes, furnaceInputs, settings, { productionTph, tappedT }) => {
        const casts = [
          DRY_CAST,
          createTestCast({ opened: '12:10', closed: '12:10', ironT: 5 }),
          createTestCast({ opened: '12:20', slag: '12:30' }),
        ];
        const log = applyEdits(
          [enterRate(productionTph, '12:15'), enterTapped(tappedT, '12:30')],
          createHearthLog({ casts, settings }),
        );
        const nowMs = getTimeMs('12:30') + minutes * 60_000;
        const evaluation = evaluateLog(log, nowMs, {
          ...SMALL_FURNACE,
          furnace: { ...SMALL_FURNACE.furnace, ...furnaceInputs },
        });
        const {
          level,
          settings: { tapholeToTuyereM },
        } = evaluation;
        const interval = { startMs: getTimeMs('12:05'), endMs: getTimeMs('18:00') };
        const outputs = [
          evaluation,
          getHeadlineFigure(evaluation),
          casts.map((cast) => [
            getCastWeight(cast, 'iron', evaluation),
            getCastWeight(cast, 'slag', evaluation),
          ]),
          getLadleAdvice(evaluation, nowMs),
          buildHearthDrawing(level, tapholeToTuyereM, 320),
          buildLevelChart(level, tapholeToTuyereM, interval, 320),
        ];

        expect(listNonFinitePaths(outputs)).toEqual([]);
        expect(JSON.stringify(outputs)).not.toMatch(/NaN|Infinity/);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
