import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { buildRecord } from '@/lib/core/records';
import {
  ASH_OXIDE_KEYS,
  ASH_OXIDES,
  type AshOxideKey,
  type ProximateKey,
} from '@/lib/engine/furnace/burden/fuelAnalysis';
import {
  ANALYSIS_KEYS,
  MINOR_KEYS,
  type Analysis,
  type MinorKey,
} from '@/lib/engine/furnace/burden/materials';
import { checkMinorElements } from '@/lib/features/furnace/burden/checkAnalysis';
import type { InputBinding } from '@/lib/inputs/inputEntries';

export function FieldHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="button" role="heading">
      {children}
    </AppText>
  );
}

/** `isFuel` leaves out sulfur, which a fuel has in its laboratory report. */
export function MinorElementFields({
  fields,
  isFuel,
}: {
  fields: Record<MinorKey, InputBinding>;
  isFuel?: boolean;
}): ReactElement {
  return (
    <FieldGrid>
      {!isFuel && <NumberField {...fields.s} />}
      <NumberField {...fields.p} />
      <NumberField {...fields.mn} />
      <NumberField {...fields.tio2} />
      <NumberField {...fields.k2o} />
      <NumberField {...fields.na2o} />
      <NumberField {...fields.zn} />
      <NumberField {...fields.v} />
    </FieldGrid>
  );
}

/** The query for unusually high minor elements in `fields`, if any. */
export function MinorElementQuery({
  fields,
}: {
  fields: Record<MinorKey, InputBinding>;
}): ReactElement | null {
  const query = checkMinorElements(buildRecord(MINOR_KEYS, (key) => fields[key].value ?? 0));
  return query && <Notice {...query} />;
}

export function AshAnalysisFields({ fields }: { fields: Record<AshOxideKey, InputBinding> }): ReactElement {
  return (
    <FieldGrid>
      {ASH_OXIDE_KEYS.map((oxide) => (
        <NumberField key={oxide} {...fields[oxide]} />
      ))}
    </FieldGrid>
  );
}

/** A relative difference below this comes from rounding in the laboratory's report. */
const REPORT_TOLERANCE = 0.01;

interface ShadowedValuesNoticeProps {
  fields: Record<keyof Analysis | MinorKey | ProximateKey, InputBinding>;
  /** Whether C follows the report. A coal's does not. */
  hasFixedCarbon?: boolean;
}

/** Says which entered values of a fuel take the place of those that its laboratory report gives, and clears them. */
export function ShadowedValuesNotice({
  fields,
  hasFixedCarbon,
}: ShadowedValuesNoticeProps): ReactElement | null {
  const isEntered = (key: keyof typeof fields): boolean => fields[key].value !== null;
  const reportedKeys: (keyof typeof fields)[] = ASH_OXIDE_KEYS.filter(
    (oxide) =>
      isEntered(oxide) || (isEntered('ash') && ANALYSIS_KEYS.some((key) => key === ASH_OXIDES[oxide].key)),
  ).map((oxide) => ASH_OXIDES[oxide].key);
  if (hasFixedCarbon && (isEntered('ash') || isEntered('volatileMatter'))) reportedKeys.unshift('c');
  const shadowingFields = reportedKeys
    .map((key) => fields[key])
    .filter(
      ({ value, defaultValue }) =>
        value !== null && Math.abs(value - defaultValue) > REPORT_TOLERANCE * defaultValue,
    );
  if (shadowingFields.length === 0) return null;
  return (
    <Notice
      tone="amber"
      text={`The results use the ${shadowingFields.map(({ definition }) => definition.label).join(', ')} entered as per cent of the fuel, and not what this report gives.`}
      action={{
        label: 'Use the report',
        onPress: () => shadowingFields.forEach((field) => field.onChange(null)),
      }}
    />
  );
}
