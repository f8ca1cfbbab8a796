import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ComponentProps,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Button } from '@/components/ui/Button';
import { useRequiredContext } from '@/components/ui/useRequiredContext';

interface InvalidField {
  id: string;
  label: string;
}

const InvalidFieldsContext = createContext<readonly InvalidField[]>([]);
/** The setter has its own context, so that a field does not render when another one becomes invalid. */
const SetInvalidFieldsContext = createContext<Dispatch<SetStateAction<InvalidField[]>> | null>(null);

/** Tracks which of the number fields inside it are invalid. Every `Screen` has one. */
export function FormScope({ children }: PropsWithChildren): ReactElement {
  const [invalidFields, setInvalidFields] = useState<InvalidField[]>([]);
  return (
    <SetInvalidFieldsContext value={setInvalidFields}>
      <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
    </SetInvalidFieldsContext>
  );
}

/** Lists the calling field under `label` in the enclosing `FormScope` while `isInvalid`. */
export function useInvalidFieldRegistration(label: string, isInvalid: boolean): void {
  const id = useId();
  const setInvalidFields = useRequiredContext(SetInvalidFieldsContext, 'FormScope');
  useLayoutEffect(() => {
    if (!isInvalid) return;
    setInvalidFields((fields) => [...fields, { id, label }]);
    return () => setInvalidFields((fields) => fields.filter((field) => field.id !== id));
  }, [id, label, isInvalid, setInvalidFields]);
}

/** Returns the labels of the fields in the enclosing `FormScope` whose text is invalid. */
export function useInvalidFieldLabels(): string[] {
  return useContext(InvalidFieldsContext).map(({ label }) => label);
}

/** A `Button` that is disabled while a number field of the screen is invalid. */
export function SubmitButton({ isDisabled, ...buttonProps }: ComponentProps<typeof Button>): ReactElement {
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  return <Button {...buttonProps} isDisabled={isDisabled || hasInvalidField} />;
}
