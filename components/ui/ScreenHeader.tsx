import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { navigateBack } from '@/components/navigation/navigateBack';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { IconButton, type Action } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** The action that every header ends with. The root layout provides the Suggest button. */
export const HeaderActionContext = createContext<ReactNode>(null);

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen of a tab has a large title and no back button. */
  isTabRoot?: boolean;
  /** Makes the title of a tab a button that opens a choice. */
  titleAction?: Pick<Action, 'label' | 'onPress'>;
  /** `IconButton`s before the Suggest button. */
  actions?: ReactNode;
}

/** The longest title that fits beside three header buttons in the size of a tab title. */
const MAX_LARGE_CHOICE_LENGTH = 8;

export function ScreenHeader({
  title,
  subtitle,
  isTabRoot,
  titleAction,
  actions,
}: ScreenHeaderProps): ReactElement {
  const commonAction = useContext(HeaderActionContext);
  const isLarge = isTabRoot && (!titleAction || title.length <= MAX_LARGE_CHOICE_LENGTH);
  const titles = (
    <>
      <AppText
        variant={isLarge ? 'tabTitle' : 'title'}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <Row style={[styles.header, isTabRoot && styles.tabRoot]}>
      {!isTabRoot && <IconButton label="Back" icon={ChevronLeft} color="text" onPress={navigateBack} />}
      {titleAction ? (
        <Touchable aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.choice}>
          <Column style={styles.choiceTitles}>{titles}</Column>
          <Icon icon={ChevronDown} color="text" />
        </Touchable>
      ) : (
        <Column shouldFill>{titles}</Column>
      )}
      {actions}
      {commonAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET.large, padding: SPACING.xs },
  tabRoot: { paddingLeft: SPACING.lg },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.regular,
  },
  choiceTitles: { flexShrink: 1 },
});
