import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { BlendTarget } from '@/lib/import/importTarget';
import type { BlendRow, RowEdit } from '@/lib/import/materials/buildBlendRows';
import { nameSchema } from '@/lib/inputs/names';

interface RowEditSheetProps {
  row: BlendRow;
  target: BlendTarget;
  onSave: (edit: RowEdit) => void;
  onClose: () => void;
}

/** Sets which material a row of the file fills, and its name and type. */
export function RowEditSheet({ row, target, onSave, onClose }: RowEditSheetProps): ReactElement {
  const [edit, setEdit] = useState<RowEdit>({
    name: row.change.name,
    type: row.change.type,
    materialId: row.change.id,
  });
  const parsedName = nameSchema.safeParse(edit.name);
  const destinations = [
    { value: null, label: 'New material' },
    ...target.materials.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function selectDestination(materialId: string | null): void {
    const material = target.materials.find(({ id }) => id === materialId);
    const isTypeSingle = target.types?.some(({ value, isSingle }) => isSingle && value === edit.type);
    const newType = isTypeSingle ? target.defaultType : edit.type;
    setEdit({ materialId, name: material?.name ?? row.nameInFile, type: material?.type ?? newType });
  }

  return (
    <Sheet
      title={row.nameInFile}
      onClose={onClose}
      footer={
        <Button
          label="Use this"
          isDisabled={!parsedName.success}
          onPress={() => onSave({ ...edit, name: parsedName.data ?? edit.name })}
        />
      }
    >
      <Column gap="sm">
        <AppText variant="caption" color="textSecondary">
          Import into
        </AppText>
        <ChoiceChips
          label="Import into"
          choices={destinations}
          value={edit.materialId}
          onChange={selectDestination}
        />
      </Column>
      <TextField
        label="Name"
        value={edit.name}
        onChangeText={(name) => setEdit({ ...edit, name })}
        errorMessage={parsedName.error?.issues[0].message}
      />
      {target.types && edit.materialId === null && (
        <Column gap="sm">
          <AppText variant="caption" color="textSecondary">
            Type
          </AppText>
          <ChoiceChips
            label="Type"
            choices={target.types.filter(({ isSingle }) => !isSingle)}
            value={edit.type ?? null}
            onChange={(type) => setEdit({ ...edit, type })}
          />
        </Column>
      )}
    </Sheet>
  );
}
