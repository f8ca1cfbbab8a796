import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { NameForm } from '@/components/forms/NameForm';
import { IconButton } from './Button';
import { ListCard } from './Card';
import { Confirmation } from './ConfirmSheet';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface ItemMenuProps {
  name: string;
  /** Names what is deleted with the item. */
  deleteMessage: string;
  onRename: (name: string) => void;
  onDuplicate?: () => void;
  onDelete: () => void;
}

/** The button and sheet that rename, duplicate and delete a saved item. */
export function ItemMenu({
  name,
  deleteMessage,
  onRename,
  onDuplicate,
  onDelete,
}: ItemMenuProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const titles = { menu: name, rename: 'Rename', delete: `Delete ${name}?` };
  const closeSheet = (): void => setStep(null);

  function runAction(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <>
      <IconButton label={`Options for ${name}`} icon={EllipsisVertical} onPress={() => setStep('menu')} />
      {step && (
        <Sheet title={titles[step]} onClose={closeSheet}>
          {step === 'menu' && (
            <ListCard>
              <ListRow title="Rename" icon={Pencil} onPress={() => setStep('rename')} />
              {onDuplicate && (
                <ListRow title="Duplicate" icon={Copy} onPress={() => runAction(onDuplicate)} />
              )}
              <ListRow title="Delete" icon={Trash} iconTone="red" onPress={() => setStep('delete')} />
            </ListCard>
          )}
          {step === 'rename' && (
            <NameForm
              initialName={name}
              submitLabel="Rename"
              onSubmit={(newName) => runAction(() => onRename(newName))}
            />
          )}
          {step === 'delete' && (
            <Confirmation
              message={deleteMessage}
              confirmLabel="Delete"
              onConfirm={() => runAction(onDelete)}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
