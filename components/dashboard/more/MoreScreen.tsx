import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { OpenReceivedFileRow, SendFurnaceRow } from '@/components/dashboard/sharing/SharingActions';
import { UserNameRow } from '@/components/dashboard/sharing/UserName';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { TourRow } from '@/components/learning/tour/TourRow';
import { useThemePreference } from '@/components/system/settings/ThemeProvider';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { ColumnGrid } from '@/components/ui/ColumnGrid';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ServiceSections } from './ServiceSections';

const THEME_CHOICES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function MoreScreen(): ReactElement {
  const { patchPreferences } = usePreferences();
  const themePreference = useThemePreference();
  return (
    <Screen title="More" isTabRoot isWide>
      <ColumnGrid maxColumnCount={2}>
        <Column gap="md">
          <Section title="Learn">
            <ListCard>
              <TourRow />
              <CourseRow />
              <ListRow
                icon={BookA}
                title="Glossary"
                subtitle="Every input in plain words"
                onPress={() => router.push('/more/glossary')}
              />
              <ListRow
                icon={Info}
                title="About and disclaimer"
                subtitle="How far to trust the numbers"
                onPress={() => router.push('/more/about')}
              />
            </ListCard>
          </Section>
          <Section title="Between phones">
            <ListCard>
              <SendFurnaceRow />
              <OpenReceivedFileRow />
              <UserNameRow />
            </ListCard>
          </Section>
        </Column>
        <Column gap="md">
          {' '}
          <ServiceSections />
          <Section title="Appearance">
            <ListCard>
              <ListRow
                icon={Ruler}
                title="Units"
                subtitle="SI, India, US or your own mix"
                onPress={() => router.push('/more/units')}
              />
            </ListCard>
            <SegmentedControl
              label="Theme"
              choices={THEME_CHOICES}
              value={themePreference}
              onChange={(theme) => patchPreferences({ theme })}
            />
          </Section>
        </Column>
      </ColumnGrid>
    </Screen>
  );
}
