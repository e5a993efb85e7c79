import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import {
  flattenCategories,
  type CategoryNode,
} from '../../domain/categoryTree';
import { PickerSheet } from '../sheets/PickerSheet';
import { Divider } from '../ui/Divider';
import { ListItem } from '../ui/ListItem';
import { UNCATEGORIZED_LABEL } from './labels';

interface Props {
  roots: CategoryNode[];
  value: string | null;
  onSelect: (categoryId: string | null) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function CategoryPicker({
  roots,
  onCreate,
  ...pickerProps
}: Props): ReactNode {
  const options = [
    { value: null, label: UNCATEGORIZED_LABEL, icon: Inbox },
    ...flattenCategories(roots).map(({ id, name, level }) => ({
      value: id,
      label: name,
      icon: Folder,
      depth: level - 1,
    })),
  ];
  return (
    <PickerSheet title="Category" options={options} {...pickerProps}>
      <Divider />
      <ListItem icon={FolderPlus} label="New category" onPress={onCreate} />
    </PickerSheet>
  );
}
