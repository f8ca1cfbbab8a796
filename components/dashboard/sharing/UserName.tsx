import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_NAME_LENGTH } from '@/lib/inputs/names';

/** The optional name that marks this phone's entries and files. It saves itself. */
export function UserNameField(): ReactElement {
  const { preferences, patchPreferences } = usePreferences();
  const [text, setText] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    patchPreferences({ userName: nextText.trim() });
  }

  return (
    <Column gap="xs">
      <TextField
        label="Your name (optional)"
        placeholder="Such as A shift"
        value={text ?? preferences?.userName ?? ''}
        onChangeText={changeText}
        onBlur={() => setText(null)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <AppText variant="caption" color="textSecondary">
        It marks your files, and your entries from now on.
      </AppText>
    </Column>
  );
}

export function UserNameRow(): ReactElement {
  const { preferences } = usePreferences();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        icon={UserRound}
        title="Your name"
        subtitle={preferences?.userName || 'Optional. It marks your entries and handovers.'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title="Your name" onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
          <UserNameField />
        </Sheet>
      )}
    </>
  );
}
