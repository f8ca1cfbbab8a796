import { equalTo, lessEq, solve, type Constraint } from 'yalps';
import { sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { SLAG_OXIDES, sumOxides, type SlagOxides } from '@/lib/engine/furnace/burden/slagOxides';

export interface FluxTargets {
  b2: number;
  mgoPct: number;
  al2o3CeilingPct: number;
}

export interface FluxProblem {
  unfluxedSlagKg: SlagOxides;
  /** `oxidesPerKg` is the mass of each oxide that 1 kg of the flux adds to the slag. */
  fluxes: readonly { id: string; oxidesPerKg: SlagOxides }[];
  targets: FluxTargets;
  otherSlagPct: number;
}

/** Flux mass in kg by flux id. */
export type FluxMasses = Record<string, number>;

export interface FluxFailure {
  /** The first target, in the order B2, MgO, Al2O3, that cannot be met with those before it. */
  target: keyof FluxTargets;
  /** The side of that target on which the slag remains. */
  position: 'low' | 'high';
}

const TARGET_ORDER = ['b2', 'mgoPct', 'al2o3CeilingPct'] as const;

/** A target that needs more flux than this multiple of the unfluxed slag counts as unreachable. */
const MAX_FLUX_PER_UNFLUXED_SLAG = 10;

/** Returns the mass of CaO, MgO and Al2O3 above each target. Each is linear in `oxides`. */
function calculateExcess(
  oxides: SlagOxides,
  { targets, otherSlagPct }: FluxProblem,
): Record<keyof FluxTargets, number> {
  const slagMassPerPct = sumOxides(oxides) / (100 - otherSlagPct);
  return {
    b2: oxides.cao - targets.b2 * oxides.sio2,
    mgoPct: oxides.mgo - targets.mgoPct * slagMassPerPct,
    al2o3CeilingPct: oxides.al2o3 - targets.al2o3CeilingPct * slagMassPerPct,
  };
}

/** Returns the least total flux that meets `activeTargets`, or null when none does. */
function minimizeFlux(
  problem: FluxProblem,
  activeTargets: readonly (keyof FluxTargets)[],
): FluxMasses | null {
  const unfluxedExcess = calculateExcess(problem.unfluxedSlagKg, problem);
  const unfluxedKg = sumBy(SLAG_OXIDES, (oxide) => Math.abs(problem.unfluxedSlagKg[oxide]));
  const constraints: Record<string, Constraint> = {
    massKg: lessEq(MAX_FLUX_PER_UNFLUXED_SLAG * unfluxedKg),
    ...buildRecord(activeTargets, (target) =>
      target === 'al2o3CeilingPct' ? lessEq(-unfluxedExcess[target]) : equalTo(-unfluxedExcess[target]),
    ),
  };
  const variables = new Map(
    problem.fluxes.map((flux) => [flux.id, { massKg: 1, ...calculateExcess(flux.oxidesPerKg, problem) }]),
  );
  const solution = solve(
    { direction: 'minimize', objective: 'massKg', constraints, variables },
    { includeZeroVariables: true },
  );
  return solution.status === 'optimal' ? Object.fromEntries(solution.variables) : null;
}

function calculateFluxedSlag(problem: FluxProblem, masses: FluxMasses): SlagOxides {
  return buildRecord(
    SLAG_OXIDES,
    (oxide) =>
      problem.unfluxedSlagKg[oxide] +
      sumBy(problem.fluxes, (flux) => (masses[flux.id] ?? 0) * flux.oxidesPerKg[oxide]),
  );
}

/** Adds the targets of an infeasible `problem` one at a time, and returns the first that cannot be met. */
function findUnreachableTarget(problem: FluxProblem): FluxFailure {
  let masses: FluxMasses = {};
  let index = 0;
  for (; index < TARGET_ORDER.length - 1; index += 1) {
    const nextMasses = minimizeFlux(problem, TARGET_ORDER.slice(0, index + 1));
    if (!nextMasses) break;
    masses = nextMasses;
  }
  const target = TARGET_ORDER[index];
  const excess = calculateExcess(calculateFluxedSlag(problem, masses), problem)[target];
  return { target, position: excess > 0 ? 'high' : 'low' };
}

/**
 * Returns the least total flux, with no negative mass, for which CaO = B2 × SiO2,
 * MgO = target × slag and Al2O3 ≤ ceiling × slag.
 * Evidence level: derived (a linear program on the mass balance).
 */
export function solveFluxBalance(problem: FluxProblem): Result<FluxMasses, FluxFailure> {
  const masses = minimizeFlux(problem, TARGET_ORDER);
  return masses ? createSuccess(masses) : createFailure(findUnreachableTarget(problem));
}
