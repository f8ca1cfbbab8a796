import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { navigateBack } from '@/components/navigation/navigateBack';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';

/** The action that every header ends with. The root layout provides the Suggest button. */
export const HeaderActionContext = createContext<ReactNode>(null);

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen of a tab has a large title and no back button. */
  isTabRoot?: boolean;
  /** `IconButton`s before the Suggest button. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isTabRoot, actions }: ScreenHeaderProps): ReactElement {
  const commonAction = useContext(HeaderActionContext);
  return (
    <Row style={[styles.header, isTabRoot && styles.tabRoot]}>
      {!isTabRoot && <IconButton label="Back" icon={ChevronLeft} color="text" onPress={navigateBack} />}
      <Column shouldFill>
        <AppText
          variant={isTabRoot ? 'tabTitle' : 'title'}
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
      </Column>
      {actions}
      {commonAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET.large, padding: SPACING.xs },
  tabRoot: { paddingLeft: SPACING.lg },
});
