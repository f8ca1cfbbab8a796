import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { CBAM_YEARS } from '@/lib/features/plants/carbon/legalFigures';
import { ChoiceRow } from './ChoiceRow';
import type { CarbonEditorProps } from './useCarbonEditor';

const YEAR_CHOICES = CBAM_YEARS.map((year) => ({ value: year, label: String(year) }));

export function ReportingYearRow({ editor: { carbonCase, updateCase } }: CarbonEditorProps): ReactElement {
  return (
    <ChoiceRow
      icon={Calendar}
      title="Reporting year"
      choices={YEAR_CHOICES}
      value={carbonCase.year}
      onChange={(year) => updateCase((current) => ({ ...current, year }))}
    />
  );
}
