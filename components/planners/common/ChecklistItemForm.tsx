import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { createItemTextSchema, type ChecklistItem } from '@/lib/features/planners/common/planState';

interface ChecklistItemFormProps {
  checklist: readonly ChecklistItem[];
  onAdd: (text: string) => void;
}

export function ChecklistItemForm({ checklist, onAdd }: ChecklistItemFormProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; errorMessage?: string }>({ text: '' });

  function submitItem(): void {
    const parsed = createItemTextSchema(checklist).safeParse(draft.text);
    if (!parsed.success) {
      setDraft({ ...draft, errorMessage: parsed.error.issues[0].message });
      return;
    }
    setDraft({ text: '' });
    onAdd(parsed.data);
  }

  return (
    <>
      <TextField
        label="Your own item"
        value={draft.text}
        onChangeText={(text) => setDraft({ text })}
        errorMessage={draft.errorMessage}
        returnKeyType="done"
        onSubmitEditing={submitItem}
      />
      <Button label="Add to checklist" icon={Plus} variant="secondary" onPress={submitItem} />
    </>
  );
}
