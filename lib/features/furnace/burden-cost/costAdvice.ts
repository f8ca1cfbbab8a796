import type { Advice } from '@/lib/display/figures';
import { appendUnit } from '@/lib/display/formatNumber';
import { classifyRangeCheck, describeRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import { getMinorStatus } from '@/lib/features/furnace/burden/minorChecks';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { calculateSavingPerThm } from './costFigures';
import { describeExclusions } from './describeLimits';
import type { CostProposal } from './proposeLeastCost';

function describeChecks(checks: readonly RangeCheck[]): string {
  return checks
    .map(describeRangeCheck)
    .map(
      ({ label, value, unit = '', status }) =>
        `${label} is ${status.label.toLowerCase()} at ${appendUnit(value, unit)}.`,
    )
    .join(' ');
}

/** Reports the slag properties that are not limits of the optimizer and that the new slag has out of range. */
function listSlagPropertyAdvice({ proposed: { checks } }: CostProposal): Advice[] {
  const findings = [checks.mgoToAl2o3, checks.liquidus, checks.viscosity]
    .filter((check) => check !== null)
    .filter((check) => !check.unratedLabel && classifyRangeCheck(check).status !== 'green');
  if (findings.length === 0) return [];
  return [
    {
      tone: 'amber',
      text: `${describeChecks(findings)} Narrow the B2, Al₂O₃ or MgO band to keep more margin in the new slag.`,
    },
  ];
}

/** Reports the minor elements that the cheapest charge has out of range, because no entered limit holds them. */
function listMinorLimitAdvice({ proposed: { minorChecks } }: CostProposal): Advice[] {
  const failedChecks = Object.values(minorChecks)
    .filter((check) => check !== null)
    .filter((check) => (getMinorStatus([check]) ?? 'green') !== 'green');
  const tone = getMinorStatus(failedChecks);
  return tone
    ? [
        {
          tone,
          text: `In the cheapest charge: ${describeChecks(failedChecks)} Set a limit under Hot metal and load limits.`,
        },
      ]
    : [];
}

export function listCostAdvice(furnaceBurden: FurnaceBurden, proposal: CostProposal): Advice[] {
  const advice: Advice[] = [];
  if (proposal.isAlreadyCheapest)
    advice.push({ tone: 'green', text: 'The current charge is already the cheapest within these limits.' });
  if (calculateSavingPerThm(proposal) < 0) {
    advice.push({
      tone: 'amber',
      text: 'The current charge costs less, but it breaks a limit or uses a flux that is out of stock. This is the cheapest way to put that right.',
    });
  }
  if (Object.values(furnaceBurden.burden.overrides).some((value) => value !== null)) {
    advice.push({
      tone: 'amber',
      text: 'This uses the calculated slag, not the slag analysis that you entered. Apply clears that analysis.',
    });
  }
  advice.push(
    ...listSlagPropertyAdvice(proposal),
    ...listMinorLimitAdvice(proposal),
    ...proposal.proposed.analysisWarnings,
  );
  const exclusionText = describeExclusions(furnaceBurden.materials, proposal.proposedSettings);
  if (exclusionText) advice.push({ tone: 'neutral', text: exclusionText });
  return advice;
}
