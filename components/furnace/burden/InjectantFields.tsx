import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { formatQuantity } from '@/lib/display/formatNumber';
import { INJECTANT_KINDS } from '@/lib/engine/furnace/burden/injectants';
import { GAS_VOLUME_INPUT, INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import { resolveInjectant, sumInjectantAnalysis } from '@/lib/features/furnace/burden/resolveInjectants';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import { formatInputQuantity } from '@/lib/reports/buildInputsSection';
import { INJECTANT_ANALYSIS_KEYS, INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';
import type { BurdenEditor } from './useBurdenEditor';

const RATE_DECIMALS = 2;
const VOLUME_DECIMALS = 1;

interface VolumeEdit {
  /** The pair before the first keystroke, which invalid text restores exactly. */
  initial: { volumeNm3: number | null; kgPerThm: number | null };
  volumeNm3: number | null;
  kgPerThm: number | null;
}

/** Edits the rate of a gas as a volume. It keeps the typed volume, which the rounded weight would not return exactly. */
function GasVolumeField({
  rateField,
  densityKgPerNm3,
}: {
  rateField: InputBinding;
  densityKgPerNm3: number;
}): ReactElement {
  const [storedEdit, setEdit] = useState<VolumeEdit | null>(null);
  const { value: kgPerThm, defaultValue, definition } = rateField;
  const edit = storedEdit?.kgPerThm === kgPerThm ? storedEdit : null;
  const volumeNm3 = edit
    ? edit.volumeNm3
    : kgPerThm && roundToDecimals(kgPerThm / densityKgPerNm3, VOLUME_DECIMALS);

  function changeVolume(nextNm3: number | null): void {
    const initial = edit?.initial ?? { volumeNm3, kgPerThm };
    const nextKg =
      nextNm3 === initial.volumeNm3
        ? initial.kgPerThm
        : nextNm3 && Math.min(definition.max, roundToDecimals(nextNm3 * densityKgPerNm3, RATE_DECIMALS));
    setEdit({ initial, volumeNm3: nextNm3, kgPerThm: nextKg });
    rateField.onChange(nextKg);
  }

  return (
    <NumberField
      definition={{ ...GAS_VOLUME_INPUT, max: Math.ceil(definition.max / densityKgPerNm3) }}
      accessibilityLabel={`${definition.label} volume`}
      value={volumeNm3}
      defaultValue={defaultValue / densityKgPerNm3}
      onChange={changeVolume}
    />
  );
}

/** The rate of each fuel other than coal, and the analysis of those that are injected. */
export function InjectantFields({ editor: { fields, values } }: { editor: BurdenEditor }): ReactElement {
  const injectants = INJECTANT_KINDS.map((kind) => resolveInjectant(values, kind));
  const activeKinds = injectants.filter(({ kgPerThm }) => kgPerThm > 0).map(({ kind }) => kind);
  const analyzedKinds = activeKinds.filter((kind) => kind !== 'hydrogen');
  const rateTexts = activeKinds.map(
    (kind) => `${INJECTANT_LABELS[kind]} ${formatInputQuantity(fields[INJECTANT_RATE_KEYS[kind]])}`,
  );
  return (
    <>
      <CollapsibleCard
        title="Gas, hydrogen, oil and tar"
        summary={rateTexts.join(' · ') || 'None injected'}
        isInitiallyExpanded={activeKinds.length > 0}
      >
        <FieldGrid>
          {injectants.flatMap(({ kind, densityKgPerNm3 }) => {
            const rateField = fields[INJECTANT_RATE_KEYS[kind]];
            return [
              <NumberField key={kind} {...rateField} />,
              densityKgPerNm3 !== null && (
                <GasVolumeField
                  key={`${kind}Volume`}
                  rateField={rateField}
                  densityKgPerNm3={densityKgPerNm3}
                />
              ),
            ];
          })}
        </FieldGrid>
      </CollapsibleCard>
      {analyzedKinds.map((kind) => (
        <CollapsibleCard
          key={kind}
          title={`${INJECTANT_LABELS[kind]} analysis`}
          summary={`By ${kind === 'oil' || kind === 'tar' ? 'weight' : 'volume'} · total ${formatQuantity(sumInjectantAnalysis(values, kind), 1, '%')}`}
        >
          <FieldGrid>
            {Object.values(INJECTANT_ANALYSIS_KEYS[kind]).map((key) => (
              <NumberField key={key} {...fields[key]} />
            ))}
          </FieldGrid>
        </CollapsibleCard>
      ))}
    </>
  );
}
