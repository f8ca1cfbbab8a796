import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComparedResult } from '@/components/furnace/setup/ComparedResult';
import { AppText } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { getMinorValue, TYPICAL_LABEL } from '@/lib/features/furnace/burden/minorChecks';
import { MINOR_QUANTITIES, type MinorCheckKey } from '@/lib/features/furnace/burden/minorQuantities';
import {
  describeLargestRise,
  describeProtectiveLoad,
  listMinorSources,
  type MinorSource,
} from '@/lib/features/furnace/burden/minorSources';
import { MINOR_KEYS_BY_VIEW, UNKNOWN_SULFUR_TEXT } from '@/lib/features/furnace/burden/resultViews';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

const SWATCH_SIZE = 10;
/** A smaller share is displayed as 0 %. */
const MIN_LISTED_SHARE_PCT = 0.5;

/** A burden with its balance. */
export interface EvaluatedBurden {
  furnaceBurden: FurnaceBurden;
  evaluation: BurdenEvaluation;
}

function SourceRow({ source, decimals }: { source: MinorSource; decimals: number }): ReactElement {
  const { background } = useColorStyles();
  return (
    <Row accessible gap="sm">
      <View style={[styles.swatch, background[source.color]]} />
      <AppText variant="caption" style={styles.name}>
        {source.name}
        {source.isDefault && (
          <AppText variant="caption" color="textSecondary">
            {' · typical'}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatQuantity(source.kgPerThm, decimals, 'kg/t')}
      </AppText>
      <AppText variant="captionStrong" align="right" style={styles.share}>
        {formatQuantity(source.sharePct, 0, '%')}
      </AppText>
    </Row>
  );
}

function SourceList({
  checkKey,
  furnaceBurden,
  evaluation,
}: EvaluatedBurden & { checkKey: MinorCheckKey }): ReactElement {
  const { background } = useColorStyles();
  const sources = listMinorSources(furnaceBurden, evaluation, checkKey).filter(
    ({ sharePct }) => sharePct >= MIN_LISTED_SHARE_PCT,
  );
  const protectionText =
    (checkKey === 'ti' || checkKey === 'tio2Load') && describeProtectiveLoad(evaluation.inputs);
  if (sources.length === 0)
    return (
      <AppText variant="caption" color="textSecondary">
        Nothing in the charge brings any.
      </AppText>
    );
  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.bar}>
        {sources.map(({ id, sharePct, color }) => (
          <View key={id} style={[styles.segment, background[color], { flex: sharePct }]} />
        ))}
      </Row>
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} decimals={checkKey === 'znLoad' ? 3 : 2} />
      ))}
      {protectionText && (
        <AppText variant="caption" color="textSecondary">
          {protectionText}
        </AppText>
      )}
    </Column>
  );
}

interface MinorResultsProps extends EvaluatedBurden {
  view: 'metal' | 'loads';
  /** The burden without the trial. */
  current: EvaluatedBurden | null;
}

/** The minor elements of `view` against their limits. Pressing one lists the materials that bring it. */
export function MinorResults({ view, furnaceBurden, evaluation, current }: MinorResultsProps): ReactElement {
  const [openKey, setOpenKey] = useState<MinorCheckKey | null>(null);
  const checkKeys: readonly MinorCheckKey[] = MINOR_KEYS_BY_VIEW[view];
  const hasDefaultResult = checkKeys.some(
    (key) => evaluation.minorChecks[key]?.unratedLabel === TYPICAL_LABEL,
  );

  function explainChange(key: MinorCheckKey): string | undefined {
    if (!current || getMinorValue(evaluation.minor, key) <= getMinorValue(current.evaluation.minor, key))
      return undefined;
    // Hot metal S and Ti also follow basicity and silicon, so a rise may have no source.
    if (key === 's' || key === 'ti') return undefined;
    return describeLargestRise(
      listMinorSources(furnaceBurden, evaluation, key),
      listMinorSources(current.furnaceBurden, current.evaluation, key),
    );
  }

  return (
    <>
      {checkKeys.map((key) => {
        const check = evaluation.minorChecks[key];
        const isOpen = openKey === key;
        return (
          <Column key={key} gap="sm">
            <Touchable
              aria-expanded={isOpen}
              accessibilityHint="Shows which materials bring it"
              onPress={() => setOpenKey(isOpen ? null : key)}
            >
              {check ? (
                <ComparedResult
                  check={check}
                  current={current?.evaluation.minorChecks[key]}
                  explanation={explainChange(key)}
                />
              ) : (
                <Column style={styles.unknown}>
                  <AppText variant="bodyStrong">{MINOR_QUANTITIES[key].label}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {UNKNOWN_SULFUR_TEXT}
                  </AppText>
                </Column>
              )}
            </Touchable>
            {isOpen && <SourceList checkKey={key} furnaceBurden={furnaceBurden} evaluation={evaluation} />}
          </Column>
        );
      })}
      <AppText variant="caption" color="textSecondary">
        {[
          'Tap a result to see what brings it.',
          view === 'metal' && 'Read it as the effect of a burden change, not as a forecast.',
          hasDefaultResult && 'It gets a status once you enter that element for a material.',
        ]
          .filter(Boolean)
          .join(' ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, borderRadius: SPACING.xs, overflow: 'hidden' },
  segment: { height: SPACING.lg },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 2 },
  name: { flex: 1 },
  share: { minWidth: 40 },
  unknown: { minHeight: TOUCH_TARGET.regular },
});
