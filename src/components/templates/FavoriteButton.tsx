import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Template } from '../../domain/records';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useShowToast } from '../toasts/ToastContext';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  template: Template;
}

export function FavoriteButton({ template }: Props): ReactNode {
  const { setFavorite } = useLibraryActions();
  const showToast = useShowToast();
  const { id, title, isFavorite } = template;

  async function toggleFavorite(): Promise<void> {
    const result = await setFavorite(id, !isFavorite);
    if (!result.ok) {
      showToast({ kind: 'error', title: result.message });
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Favorite: ${title}`}
      aria-checked={isFavorite}
      onPress={toggleFavorite}
      style={styles.button}
    >
      <Icon
        icon={Star}
        size="lg"
        color={isFavorite ? 'favorite' : 'foregroundMuted'}
        isFilled={isFavorite}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
