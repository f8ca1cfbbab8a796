import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/display/tokens';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { InputHelp } from './InputHelp';

/** Extends one line of caption text to a 48 dp target, mostly upward and away from the input. */
const LABEL_HIT_SLOP = { top: 24, bottom: 6, left: 8, right: 8 };

/** The label of a field. It opens the glossary entry of `definition`. */
export function FieldLabel({
  definition,
  label,
}: {
  definition: InputDefinition;
  label: string;
}): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`About ${label}`}
        hitSlop={LABEL_HIT_SLOP}
        onPress={() => setIsHelpOpen(true)}
        style={styles.label}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <Icon icon={Info} size={14} />
      </Touchable>
      {isHelpOpen && (
        <Sheet title={definition.label} onClose={() => setIsHelpOpen(false)}>
          <InputHelp definition={definition} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
});
