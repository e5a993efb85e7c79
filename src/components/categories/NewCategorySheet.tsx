import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { Scope } from '../../domain/records';
import type { Result } from '../../domain/result';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { Sheet } from '../sheets/Sheet';
import { CategoryNameForm } from './CategoryNameForm';

interface Props {
  scope: Scope;
  onCreated: (categoryId: string) => void;
  onClose: () => void;
}

/** Adds a top-level category. */
export function NewCategorySheet({
  scope,
  onCreated,
  onClose,
}: Props): ReactNode {
  const { addCategory } = useLibraryActions();
  const inputRef = useRef<TextInput>(null);

  async function createCategory(name: string): Promise<Result<string>> {
    const result = await addCategory({ scope, parentId: null, name });
    if (result.ok) {
      onCreated(result.value);
    }
    return result;
  }

  return (
    <Sheet
      title="New category"
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
      footer={
        <CategoryNameForm
          inputRef={inputRef}
          label="Category name"
          submitLabel="Add"
          saveName={createCategory}
          onClose={onClose}
        />
      }
    />
  );
}
