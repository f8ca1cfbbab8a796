import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import type { FieldFocus } from '@/components/forms/useFieldChain';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { CollapsibleCard } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { SPACING } from '@/lib/display/tokens';
import { getSampleB2 } from '@/lib/features/operations/analyses/loggedCasts';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { getPlausibleSampleRange } from '@/lib/features/operations/analyses/samples';
import { formatLimits, judgeValue, USUAL_KEYS } from '@/lib/features/operations/analyses/specification';
import {
  METAL_KEYS,
  SLAG_KEYS,
  type CastSample,
  type SampleKey,
} from '@/lib/storage/tables/operations/castSamples';
import type { Specification } from '@/lib/storage/tables/operations/logSettings';

const MINOR_KEYS = METAL_KEYS.filter((key) => !USUAL_KEYS.some((usualKey) => usualKey === key));
const POSITION_LABELS = { low: 'Low', within: 'In spec', high: 'High' };

interface SampleFieldsProps {
  values: CastSample['values'];
  specification: Specification;
  getFocus: (key: (typeof USUAL_KEYS)[number]) => FieldFocus;
  onChange: (key: SampleKey, value: number | null) => void;
}

function SampleField({
  valueKey: key,
  values,
  specification,
  focus,
  onChange,
}: Omit<SampleFieldsProps, 'getFocus'> & { valueKey: SampleKey; focus?: FieldFocus }): ReactElement {
  const definition = SAMPLE_INPUTS[key];
  const value = values[key] ?? null;
  const limits = formatLimits(key, specification);
  const position = value === null || limits === null ? null : judgeValue(key, value, specification);
  const isInvalid = useInvalidFieldLabels().includes(definition.label);
  return (
    <Column gap="xs">
      <NumberField
        definition={definition}
        value={value}
        defaultValue={key === 'slagB2' ? getSampleB2({ ...values, slagB2: null }) : null}
        plausibleRange={getPlausibleSampleRange(key, specification)}
        focus={focus}
        onChange={(nextValue) => onChange(key, nextValue)}
      />
      {limits !== null && !isInvalid && (
        <Row shouldWrap style={styles.limits}>
          {position && (
            <StatusChip
              tone={position === 'within' ? 'green' : 'amber'}
              label={POSITION_LABELS[position]}
              subject={definition.label}
              isPlain
            />
          )}
          {position !== 'within' && (
            <AppText variant="caption" color="textSecondary">
              {limits}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

/** The three usual values of a sample, each judged as it is typed, and the rest in collapsed cards. */
export function SampleFields({ getFocus, ...props }: SampleFieldsProps): ReactElement {
  const renderGroup = (title: string, keys: readonly SampleKey[]): ReactElement => (
    <CollapsibleCard title={title} isInitiallyExpanded={keys.some((key) => props.values[key])}>
      <FieldGrid>
        {keys.map((key) => (
          <SampleField key={key} valueKey={key} {...props} />
        ))}
      </FieldGrid>
    </CollapsibleCard>
  );
  return (
    <>
      <FieldGrid>
        {USUAL_KEYS.map((key) => (
          <SampleField key={key} valueKey={key} focus={getFocus(key)} {...props} />
        ))}
      </FieldGrid>
      <Column gap="sm">
        {renderGroup('Mn, P, C and Ti', MINOR_KEYS)}
        {renderGroup('Slag', SLAG_KEYS)}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  limits: { columnGap: SPACING.sm },
});
