import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/layout';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';

interface Props {
  title?: string;
  /** Draws `title` as a summary, not as a heading. */
  isMuted?: boolean;
  backLabel?: string;
  onBack?: () => void;
  /** Drawn after `title`. */
  children?: ReactNode;
}

export function PanelHeader({
  title,
  isMuted = false,
  backLabel = 'Back',
  onBack,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />
        </View>
      )}
      {title !== undefined && (
        <AppText
          role={isMuted ? undefined : 'heading'}
          size={isMuted ? 'small' : 'body'}
          weight={isMuted ? 'regular' : 'semibold'}
          color={isMuted ? 'foregroundMuted' : 'foreground'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  back: { marginStart: -spacing.sm },
  title: { flex: 1 },
});
