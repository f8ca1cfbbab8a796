import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import {
  BAND_INPUTS,
  getBandDefaults,
  resolveB2Band,
  resolveRatioBand,
  resolveSlagBands,
  type SlagBands,
} from '@/lib/features/furnace/burden/bandInputs';
import type { MinorBandKey } from '@/lib/features/furnace/burden/minorBandInputs';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import type { BurdenEditor } from './useBurdenEditor';

type MinorBandFieldsProps = { fields: Record<MinorBandKey, InputBinding> };

/** `al2o3Pct` selects the default MgO/Al2O3 band. */
export function SlagBandFields({
  editor,
  al2o3Pct,
}: {
  editor: BurdenEditor;
  al2o3Pct: number;
}): ReactElement {
  const { furnace, burden } = editor.furnaceBurden;

  const bands = resolveSlagBands(editor.furnaceBurden);
  const ratioBand = resolveRatioBand(bands, al2o3Pct);
  const b2Band = resolveB2Band({ ...bands, b2AmberMin: null, b2AmberMax: null });
  const defaults: SlagBands = {
    ...getBandDefaults(furnace.kind),
    mgoToAl2o3Min: ratioBand.greenMin ?? null,
    mgoToAl2o3Max: ratioBand.greenMax ?? null,
    b2AmberMin: b2Band.amberMin,
    b2AmberMax: b2Band.amberMax,
  };
  const bindBand = (key: keyof SlagBands): NumberFieldProps => ({
    definition: BAND_INPUTS[key],
    value: burden.bands[key],
    defaultValue: defaults[key],
    onChange: (value) => editor.patchSection('bands', { [key]: value }),
  });
  return (
    <FieldGrid>
      <NumberField {...bindBand('b2Min')} />
      <NumberField {...bindBand('b2Max')} />
      <NumberField {...bindBand('al2o3GreenMax')} />
      <NumberField {...bindBand('al2o3AmberMax')} />
      <NumberField {...bindBand('mgoMin')} />
      <NumberField {...bindBand('mgoMax')} />
      <NumberField {...bindBand('mgoToAl2o3Min')} />
      <NumberField {...bindBand('mgoToAl2o3Max')} />
      <NumberField {...bindBand('viscosityMinPaS')} />
      <NumberField {...bindBand('viscosityMaxPaS')} />
      <NumberField {...bindBand('b2AmberMin')} />
      <NumberField {...bindBand('b2AmberMax')} />
      <NumberField {...bindBand('b2Margin')} />
      <NumberField {...bindBand('liquidusMaxC')} />
      <NumberField {...bindBand('fuelMinKgPerThm')} />
      <NumberField {...bindBand('fuelMaxKgPerThm')} />
    </FieldGrid>
  );
}

export function MetalBandFields({ fields }: MinorBandFieldsProps): ReactElement {
  return (
    <FieldGrid>
      <NumberField {...fields.pGreenMax} />
      <NumberField {...fields.pAmberMax} />
      <NumberField {...fields.sGreenMax} />
      <NumberField {...fields.sAmberMax} />
      <NumberField {...fields.tiGreenMax} />
      <NumberField {...fields.tiAmberMax} />
      <NumberField {...fields.mnGreenMax} />
      <NumberField {...fields.mnAmberMax} />
      <NumberField {...fields.mnGreenMin} />
    </FieldGrid>
  );
}

export function LoadBandFields({ fields }: MinorBandFieldsProps): ReactElement {
  return (
    <FieldGrid>
      <NumberField {...fields.sLoadGreenMax} />
      <NumberField {...fields.sLoadAmberMax} />
      <NumberField {...fields.alkaliLoadGreenMax} />
      <NumberField {...fields.alkaliLoadAmberMax} />
      <NumberField {...fields.znLoadGreenMax} />
      <NumberField {...fields.znLoadAmberMax} />
      <NumberField {...fields.tio2LoadGreenMax} />
      <NumberField {...fields.tio2LoadAmberMax} />
      <NumberField {...fields.tio2LoadGreenMin} />
    </FieldGrid>
  );
}
