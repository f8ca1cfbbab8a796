import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldError } from '@/components/forms/InputBox';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatQuantity } from '@/lib/display/formatNumber';
import { findTappedMassWarning } from '@/lib/features/operations/hearth/hearthAdvice';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import { LastCastEndField } from './LastCastEndField';
import { RateChangeNotice } from './RateChangeNotice';
import type { HearthEditor } from './useHearthEditor';

export function ReadingFields({ editor }: { editor: HearthEditor }): ReactElement {
  const { log, evaluation, fields } = editor;
  const tappedMassWarning = findTappedMassWarning(evaluation);
  const hasTappedMass =
    Boolean(fields.tappedT.value ?? fields.tappedT.defaultValue) || fields.slagTappedT.value !== null;

  return (
    <>
      <FieldGrid>
        <Column gap="xs">
          <NumberField {...fields.productionTph} />
          {log.recentOutputTph !== null && (
            <AppText variant="caption" color="textSecondary">
              {fields.productionTph.value === null
                ? 'From the last 7 days'
                : `Last 7 days: ${formatQuantity(log.recentOutputTph, 0, 't/h')}`}
            </AppText>
          )}
        </Column>
        <LastCastEndField editor={editor} />
        <NumberField {...fields.tappedT} />
        {hasTappedMass && <NumberField {...fields.slagTappedT} />}
        <NumberField {...fields.hearthPorosity} />
      </FieldGrid>
      {tappedMassWarning && <Notice tone="amber" text={tappedMassWarning} />}
      <RateChangeNotice log={log} evaluation={evaluation} />
    </>
  );
}

export function HearthSettingFields({
  fields,
  conflict,
}: Pick<HearthEditor, 'fields' | 'conflict'>): ReactElement {
  return (
    <>
      <CollapsibleCard
        title="Hearth and slag"
        summary={`Tuyeres at ${formatInputQuantity(fields.tapholeToTuyereM)} · slag ${formatInputQuantity(fields.slagKgPerThm)}`}
      >
        <FieldGrid>
          <NumberField {...fields.tapholeToTuyereM} />
          <NumberField {...fields.hearthDiameterM} />
          <NumberField {...fields.slagKgPerThm} />
          <NumberField {...fields.residualSlagM} />
        </FieldGrid>
        <FieldError message={conflict} />
      </CollapsibleCard>
      <CollapsibleCard
        title="Casting"
        summary={`Iron ${formatInputQuantity(fields.ironFlowTPerMin)} · ${formatInputEntry(fields.drillTimeMin)} min to open`}
      >
        <FieldGrid>
          <NumberField {...fields.ironFlowTPerMin} />
          <NumberField {...fields.slagFlowTPerMin} />
          <NumberField {...fields.drillTimeMin} />
          <NumberField {...fields.maxCastMin} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}
