import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { RequiredField } from '@/components/operations/cooling/RequiredField';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { getKeys } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  LINING_MATERIALS,
  MATERIAL_PROPERTIES,
  type LiningMaterial,
} from '@/lib/engine/operations/hearth-wear/lining';
import { buildDatumDrawing, type DepthDatum } from '@/lib/features/operations/hearth-wear/buildDatumDrawing';
import type { WearSetup } from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import { LINING_INPUTS } from '@/lib/features/operations/hearth-wear/wearInputs';
import { LINING_MATERIAL_LABELS, PART_LABELS } from '@/lib/features/operations/hearth-wear/wearLabels';
import { findLiningError } from '@/lib/features/operations/hearth-wear/wearSetupChecks';
import {
  updateWearSettings,
  type HearthPart,
  type StoredLining,
} from '@/lib/storage/tables/operations/wearSetup';
import { useSetupWrite } from './useSetupWrite';

interface LayerDraft {
  /** Tells the layers apart while they are added and removed. */
  id: number;
  material: LiningMaterial | null;
  thicknessMm: number | null;
  conductivityWPerMK: number | null;
}

interface LiningDraft {
  layers: LayerDraft[];
  datum: DepthDatum | null;
  offsetMm: number | null;
}

const MAX_LAYER_COUNT = 6;
/** The temperature at which a material's default conductivity is shown. */
const TYPICAL_LINING_C = 600;
const EMPTY_LAYER = { material: null, thicknessMm: null, conductivityWPerMK: null };

/** Nothing is chosen for a new lining: a typical one would put carbon where there may be none. */
function createDraft(lining: StoredLining | null): LiningDraft {
  if (!lining) return { layers: [{ id: 0, ...EMPTY_LAYER }], datum: null, offsetMm: null };
  const { layers, datumOffsetMm } = lining;
  return {
    layers: layers.map((layer, id) => ({ id, ...layer })),
    datum: datumOffsetMm > 0 ? 'shell' : 'coldFace',
    offsetMm: datumOffsetMm || null,
  };
}

function completeDraft({ layers: drafts, datum, offsetMm }: LiningDraft): Result<StoredLining, string> {
  const layers = drafts.flatMap(({ material, thicknessMm, conductivityWPerMK }) =>
    material && thicknessMm !== null ? { material, thicknessMm, conductivityWPerMK } : [],
  );
  if (layers.length < drafts.length) return createFailure('Give every layer a material and a thickness.');
  if (!datum) return createFailure('Choose where your drawings measure sensor depths from.');
  const datumOffsetMm = datum === 'coldFace' ? 0 : offsetMm;
  return datumOffsetMm === null
    ? createFailure('Enter the distance to the carbon.')
    : createSuccess({ layers, datumOffsetMm });
}

interface LayerFieldsProps {
  layer: LayerDraft;
  index: number;
  onPatch: (patch: Partial<LayerDraft>) => void;
  onRemove?: () => void;
}

function LayerFields({ layer, index, onPatch, onRemove }: LayerFieldsProps): ReactElement {
  const name = `Layer ${index + 1}`;
  const materials = LINING_MATERIALS.filter(
    (material) => index > 0 || MATERIAL_PROPERTIES[material].isCarbon,
  );
  const properties = layer.material && MATERIAL_PROPERTIES[layer.material];
  const defaults = {
    thicknessMm: null,
    conductivityWPerMK: properties && properties.k0 + properties.k1 * TYPICAL_LINING_C,
  };
  return (
    <Section
      title={index === 0 ? `${name}, at the cold face` : name}
      trailing={
        onRemove && <TextButton label="Remove" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
      }
    >
      <ChoiceChips
        label={`${name} material`}
        choices={materials.map((value) => ({ value, label: LINING_MATERIAL_LABELS[value] }))}
        value={layer.material}
        onChange={(material) => onPatch({ material })}
      />
      <FieldGrid>
        {getKeys(defaults).map((key) => (
          <NumberField
            key={key}
            definition={LINING_INPUTS[key]}
            accessibilityLabel={`${name}: ${LINING_INPUTS[key].label}`}
            value={layer[key]}
            defaultValue={defaults[key]}
            onChange={(value) => onPatch({ [key]: value })}
          />
        ))}
      </FieldGrid>
    </Section>
  );
}

export function LiningSheet({
  setup,
  part,
  onClose,
}: {
  setup: WearSetup;
  part: HearthPart;
  onClose: () => void;
}): ReactElement {
  const [initialDraft] = useState(() => createDraft(setup.settings[part]));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { writeError, writeEntry, reasonField } = useSetupWrite(setup, onClose);
  const patchDraft = (patch: Partial<LiningDraft>): void => setDraft((current) => ({ ...current, ...patch }));
  const { layers, datum } = draft;
  const points = setup.points.filter((point) => point.part === part);
  const lining = completeDraft(draft);
  const error = lining.isOk ? findLiningError(lining.value, points) : lining.error;

  function saveLining(): void {
    setIsSubmitted(true);
    if (lining.isOk && !error)
      writeEntry((connection) =>
        updateWearSettings(connection, setup.furnace.id, (current) => ({ ...current, [part]: lining.value })),
      );
  }

  return (
    <EntrySheet
      title={`${PART_LABELS[part]} lining`}
      hasUnsavedInput={draft !== initialDraft}
      writeError={isSubmitted && error ? error : writeError}
      onClose={onClose}
      onSave={saveLining}
    >
      {points.length > 0 && (
        <Notice
          tone="neutral"
          text="A change recalculates every past reading, so use it only to correct a mistake. For a relining, record a repair as well."
        />
      )}
      <AppText variant="bodyStrong">Where do your drawings measure sensor depths from?</AppText>
      <Chart buildDrawing={(width) => buildDatumDrawing(part, datum, width)} />
      <ListCard>
        <RadioRow
          title="The carbon’s cold face"
          isChecked={datum === 'coldFace'}
          onSelect={() => patchDraft({ datum: 'coldFace' })}
        />
        <RadioRow
          title={`Outside, at the ${part === 'wall' ? 'shell' : 'base plate'}`}
          subtitle="Many drawings do"
          isChecked={datum === 'shell'}
          onSelect={() => patchDraft({ datum: 'shell' })}
        />
      </ListCard>
      {datum === 'shell' && (
        <RequiredField
          definition={LINING_INPUTS.datumOffsetMm}
          value={draft.offsetMm}
          isSubmitted={isSubmitted}
          onChange={(offsetMm) => patchDraft({ offsetMm })}
        />
      )}
      {layers.map((layer, index) => (
        <LayerFields
          key={layer.id}
          layer={layer}
          index={index}
          onPatch={(patch) =>
            patchDraft({ layers: layers.map((other) => (other === layer ? { ...layer, ...patch } : other)) })
          }
          onRemove={
            layers.length > 1
              ? () => patchDraft({ layers: layers.filter((other) => other !== layer) })
              : undefined
          }
        />
      ))}
      {layers.length < MAX_LAYER_COUNT && (
        <Button
          label="Add a layer or the cup"
          icon={Plus}
          variant="secondary"
          onPress={() =>
            patchDraft({ layers: [...layers, { id: layers[layers.length - 1].id + 1, ...EMPTY_LAYER }] })
          }
        />
      )}
      {reasonField}
    </EntrySheet>
  );
}
