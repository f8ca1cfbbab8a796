import Globe from 'lucide-react-native/icons/globe';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { ChoiceRow } from '@/components/plants/carbon/ChoiceRow';
import { ReportingYearRow } from '@/components/plants/carbon/ReportingYearRow';
import { SourcedField } from '@/components/plants/carbon/SourcedField';
import type { CarbonEditorProps } from '@/components/plants/carbon/useCarbonEditor';
import { ListCard } from '@/components/ui/Card';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { getKeys } from '@/lib/core/records';
import type { CbamGood } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import {
  describeLegalSource,
  LEGAL_INPUTS,
  LEGAL_KEYS_BY_GOOD,
  LOCATION_INPUTS,
  SHIPMENT_DEFAULT_SOURCES,
} from '@/lib/features/plants/carbon/cbamInputs';
import {
  CBAM_COUNTRIES,
  changeCountry,
  getLegalDefaults,
  getLegalOverrides,
} from '@/lib/features/plants/carbon/legalFigures';
import { describeFactorSource } from '@/lib/features/plants/carbon/usedInputs';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';

type CbamSettings = CarbonCase['cbam'];

const COUNTRY_CHOICES = CBAM_COUNTRIES.map((country) => ({ value: country, label: country }));
const MAX_TEXT_LENGTH = 200;

export function CbamFields({ editor, good }: CarbonEditorProps & { good: CbamGood }): ReactElement {
  const { carbonCase, updateCase } = editor;
  const { cbam, year } = carbonCase;

  const patchCbam = (getPatch: (current: CbamSettings) => Partial<CbamSettings>): void =>
    updateCase((current) => ({ ...current, cbam: { ...current.cbam, ...getPatch(current.cbam) } }));

  const fields = editor.bindCbamInputs(good.key);
  const legalFields = bindInputs(
    LEGAL_INPUTS,
    getLegalOverrides(cbam, year),
    getLegalDefaults(cbam, year),
    (patch) =>
      patchCbam((current) => ({
        overridesByYear: {
          ...current.overridesByYear,
          [year]: { ...getLegalOverrides(current, year), ...patch },
        },
      })),
  );

  return (
    <>
      <ListCard>
        <ChoiceRow
          icon={Globe}
          title="Country"
          choices={COUNTRY_CHOICES}
          value={cbam.country}
          onChange={(country) => patchCbam((current) => changeCountry(current, country))}
        />
        <ReportingYearRow editor={editor} />
      </ListCard>
      <FieldGrid>
        <NumberField {...fields.shipmentT} />
        <NumberField {...fields.paidEurPerT} />
        <SourcedField
          {...fields.certificatePriceEur}
          source={
            fields.certificatePriceEur.value === null
              ? SHIPMENT_DEFAULT_SOURCES.certificatePriceEur
              : 'Entered'
          }
        />
        <SourcedField
          {...editor.factorFields.gridTco2PerMwh}
          source={describeFactorSource(editor, 'gridTco2PerMwh')}
        />
      </FieldGrid>
      {good.process.precursors.some(({ origin }) => origin === 'bought') && (
        <Section title="Bought sinter and pellets">
          <ListCard>
            <ChoiceRow
              icon={Ship}
              title="Supplier’s country"
              choices={COUNTRY_CHOICES}
              value={cbam.supplierCountry ?? cbam.country}
              onChange={(supplierCountry) => patchCbam(() => ({ supplierCountry }))}
            />
          </ListCard>
          <FieldGrid>
            {[fields.supplierDirectSee, fields.supplierIndirectSee].map((field) => (
              <SourcedField
                key={field.definition.label}
                {...field}
                source={field.value === null ? 'CBAM default value' : 'Entered'}
              />
            ))}
          </FieldGrid>
        </Section>
      )}
      <CollapsibleCard
        title="Operator and installation"
        summary={[cbam.operator, cbam.installation].filter(Boolean).join(' · ') || 'For the working paper'}
      >
        <TextField
          label="Operator"
          value={cbam.operator}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={(operator) => patchCbam(() => ({ operator }))}
        />
        <TextField
          label="Installation"
          value={cbam.installation}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={(installation) => patchCbam(() => ({ installation }))}
        />
        <FieldGrid>
          {getKeys(LOCATION_INPUTS).map((key) => (
            <NumberField
              key={key}
              definition={LOCATION_INPUTS[key]}
              value={cbam.inputs[key]}
              defaultValue={null}
              onChange={(value) => patchCbam(({ inputs }) => ({ inputs: { ...inputs, [key]: value } }))}
            />
          ))}
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title={`Legal figures for ${year}`}
        summary={`CBAM factor ${formatInputEntry(legalFields.cbamFactorPct)} % · mark-up ${formatInputEntry(legalFields.markupPct)} %`}
      >
        <FieldGrid key={year}>
          {LEGAL_KEYS_BY_GOOD[good.key].map((key) => (
            <SourcedField key={key} {...legalFields[key]} source={describeLegalSource(cbam, year, key)} />
          ))}
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}
