import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { useColors } from '@/components/ui/theme';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { convertProse } from '@/lib/display/convertProse';
import { attachUnitSigns } from '@/lib/display/formatNumber';
import { EVIDENCE_DESCRIPTIONS, EVIDENCE_LABELS, type MethodNote } from '@/lib/display/methodNote';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import type { InputGroup } from '@/lib/inputs/inputEntries';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import { DefaultsFlag } from './DefaultsFlag';

const METHOD_LABEL = 'How is this calculated?';
/** The container width below which `METHOD_LABEL` does not fit beside the defaults flag. */
const MIN_FULL_LABEL_WIDTH = 350;

function MethodNoteView({ title, evidence, text, formula }: MethodNote): ReactElement {
  const colors = useColors();
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" shouldWrap>
        <AppText variant="button">{title}</AppText>
        <StatusChip tone={evidence === 'published' ? 'info' : 'neutral'} label={EVIDENCE_LABELS[evidence]} />
      </Row>
      <AppText color="textSecondary">{attachUnitSigns(convertProse(text))}</AppText>
      {formula ? (
        <AppText variant="caption" style={[styles.formula, { backgroundColor: colors.surfaceMuted }]}>
          {formula}
        </AppText>
      ) : null}
    </Column>
  );
}

interface ResultFooterProps {
  /** Every input that the results depend on. */
  inputGroups: readonly InputGroup[];
  /** The inputs that "Uses defaults" lists first. See `DefaultsFlag`. */
  keyInputIds?: readonly string[];
  methodNotes: readonly MethodNote[];
}

/** The last row of a result card: "Uses defaults" and "How is this calculated?". */
export function ResultFooter({ inputGroups, keyInputIds, methodNotes }: ResultFooterProps): ReactElement {
  const width = useContainerWidth();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const evidenceLevels = [...new Set(methodNotes.map((note) => note.evidence))];
  const footnotes = [
    ...evidenceLevels.map((level) => `${EVIDENCE_LABELS[level]}: ${EVIDENCE_DESCRIPTIONS[level]}`),
    GUIDANCE_NOTE,
  ];
  return (
    <Row justify="space-between" shouldWrap style={styles.footer}>
      <DefaultsFlag groups={inputGroups} keyInputIds={keyInputIds} />
      <TextButton
        label={width < MIN_FULL_LABEL_WIDTH ? 'Method' : METHOD_LABEL}
        accessibilityLabel={METHOD_LABEL}
        isSmall
        onPress={() => setIsMethodOpen(true)}
      />
      {isMethodOpen && (
        <Sheet title="How this is calculated" onClose={() => setIsMethodOpen(false)}>
          {methodNotes.map((note) => (
            <MethodNoteView key={note.title} {...note} />
          ))}
          <Divider />
          <AppText variant="caption" color="textSecondary">
            {footnotes.join('\n')}
          </AppText>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.sm, marginVertical: -SPACING.sm },
  formula: { padding: SPACING.md, borderRadius: RADIUS.input, overflow: 'hidden' },
});
