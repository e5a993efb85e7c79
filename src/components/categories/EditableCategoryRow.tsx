import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/layout';
import { MAX_CATEGORY_LEVEL } from '../../constants/limits';
import type { CategoryNode } from '../../domain/categoryTree';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import type { SortControls } from './SortableList';

interface Props {
  category: CategoryNode;
  sortControls: SortControls;
  isMenuOpen: boolean;
  onToggleMenu: () => void;
  onMenuLayout: (menu: View) => void;
  onAddChild: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function EditableCategoryRow({
  category: { name, level },
  sortControls: { dragGesture, moveUp, moveDown },
  isMenuOpen,
  onToggleMenu,
  onMenuLayout,
  onAddChild,
  onRename,
  onDelete,
}: Props): ReactNode {
  const menuRef = useRef<View>(null);
  return (
    <View>
      <View style={[styles.row, { paddingStart: (level - 1) * spacing.xl }]}>
        <GestureDetector gesture={dragGesture}>
          {/* Screen reader users reorder with the menu's Move up and Move down. */}
          <View
            aria-hidden
            collapsable={false}
            testID={`Drag ${name}`}
            style={styles.handle}
          >
            <Icon icon={GripVertical} />
          </View>
        </GestureDetector>
        <View style={styles.name}>
          <AppText weight="semibold">{name}</AppText>
        </View>
        {level < MAX_CATEGORY_LEVEL && (
          <IconButton
            icon={FolderPlus}
            size="md"
            label={`Add subcategory to ${name}`}
            onPress={onAddChild}
          />
        )}
        <IconButton
          icon={EllipsisVertical}
          size="md"
          color={isMenuOpen ? 'primary' : 'foregroundMuted'}
          label={`Options for ${name}`}
          isExpanded={isMenuOpen}
          onPress={onToggleMenu}
        />
      </View>
      {isMenuOpen && (
        <View
          ref={menuRef}
          onLayout={() => menuRef.current && onMenuLayout(menuRef.current)}
          style={styles.menu}
        >
          <Chip icon={Pencil} label="Rename" onPress={onRename} />
          <Chip icon={Trash} label="Delete" onPress={onDelete} />
          <IconButton
            icon={ArrowUp}
            size="md"
            color="foreground"
            label="Move up"
            isDisabled={!moveUp}
            onPress={() => moveUp?.()}
          />
          <IconButton
            icon={ArrowDown}
            size="md"
            color="foreground"
            label="Move down"
            isDisabled={!moveDown}
            onPress={() => moveDown?.()}
          />
        </View>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.xs },
  menu: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
