import { roundToDecimals } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { appendUnit } from '@/lib/display/formatNumber';
import type { PlantFailure } from '@/lib/engine/plants/cases/blend';
import { calculateCokeBalance } from '@/lib/engine/plants/cases/calculateCokeBalance';
import { calculatePelletBalance } from '@/lib/engine/plants/cases/calculatePelletBalance';
import { calculateSinterBalance } from '@/lib/engine/plants/cases/calculateSinterBalance';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import { getCokeDefaults } from './cokeInputs';
import { buildCokeResults, type CokeEvaluation } from './cokeResults';
import { resolveFeeds } from './feedMixResults';
import { getPelletDefaults } from './pelletInputs';
import { buildPelletResults, type PelletEvaluation } from './pelletResults';
import { applyPlantBands } from './plantBands';
import { resolveAdditive, resolveBlend } from './plantMaterials';
import { describePlantFailure, type PlantResults } from './plantResults';
import { SINTER_DEFAULTS } from './sinterInputs';
import { buildSinterResults, type SinterEvaluation } from './sinterResults';

function runBalance<Inputs, Balance>(
  inputs: Inputs,
  calculateBalance: (inputs: NoInfer<Inputs>) => Result<Balance, PlantFailure>,
): Result<{ inputs: Inputs; balance: Balance }, string> {
  const balance = calculateBalance(inputs);
  return balance.isOk
    ? createSuccess({ inputs, balance: balance.value })
    : createFailure(describePlantFailure(balance.error));
}

export function evaluateSinterCase(plantCase: PlantCase): Result<SinterEvaluation, string> {
  const feeds = resolveFeeds(plantCase);
  if (!feeds.isOk) return feeds;
  const inputs = {
    ...resolveInputs(plantCase.inputs, SINTER_DEFAULTS),
    ...feeds.value,
    breeze: resolveAdditive(plantCase, 'breeze'),
  };
  return runBalance(inputs, calculateSinterBalance);
}

export function evaluatePelletCase(plantCase: PlantCase): Result<PelletEvaluation, string> {
  const feeds = resolveFeeds(plantCase);
  if (!feeds.isOk) return feeds;
  const inputs = {
    ...resolveInputs(plantCase.inputs, getPelletDefaults(plantCase)),
    ...feeds.value,
    bentonite: resolveAdditive(plantCase, 'bentonite'),
    solidFuel: resolveAdditive(plantCase, 'anthracite'),
  };
  return runBalance(inputs, calculatePelletBalance);
}

export function evaluateCokeCase(plantCase: PlantCase): Result<CokeEvaluation, string> {
  const inputs = {
    ...resolveInputs(plantCase.inputs, getCokeDefaults(plantCase)),
    blend: resolveBlend(plantCase),
  };
  const ashOxidesPct =
    inputs.ashSio2Pct + inputs.ashAl2o3Pct + inputs.ashCaoPct + inputs.ashMgoPct + inputs.ashFe2o3Pct;
  if (roundToDecimals(ashOxidesPct, 2) > 100) {
    return createFailure('The oxides in the ash analysis add up to more than 100 %.');
  }
  return runBalance(inputs, calculateCokeBalance);
}

function mapOutcome<Evaluation>(
  outcome: Result<Evaluation, string>,
  buildResults: (evaluation: Evaluation) => PlantResults,
): Result<PlantResults, string> {
  return outcome.isOk ? createSuccess(buildResults(outcome.value)) : outcome;
}

function calculatePlantResults(plantCase: PlantCase): Result<PlantResults, string> {
  switch (plantCase.plant) {
    case 'sinter':
      return mapOutcome(evaluateSinterCase(plantCase), buildSinterResults);
    case 'coke':
      return mapOutcome(evaluateCokeCase(plantCase), buildCokeResults);
    case 'pellet':
      return mapOutcome(evaluatePelletCase(plantCase), buildPelletResults);
  }
}

/** Resolves, calculates and checks a case of any plant. A failure holds the message for the user. */
export function evaluatePlantCase(plantCase: PlantCase): Result<PlantResults, string> {
  return mapOutcome(calculatePlantResults(plantCase), (results) => applyPlantBands(plantCase, results));
}

/** Returns the headline figures in one line, such as "Daily output 9,240 t · Fe 55.5 % · B2 1.90". */
export function describePlantCase(plantCase: PlantCase): string {
  const outcome = evaluatePlantCase(plantCase);
  if (!outcome.isOk) return 'No result: open it to see why';
  return outcome.value.headlineFigures
    .map(({ label, value, unit = '' }) => `${label}\u00A0${appendUnit(value, unit)}`)
    .join(' · ');
}
