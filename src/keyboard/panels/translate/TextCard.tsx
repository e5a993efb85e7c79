import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../constants/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { PanelScrollView } from '../shared/PanelScrollView';

interface Props {
  /** The accessible name. */
  label: string;
  text: string;
  caption?: string;
  isMuted?: boolean;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Read-only text that scrolls. */
export function TextCard({
  label,
  text,
  caption,
  isMuted = false,
  isHighlighted = false,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.primary : colors.divider;
  return (
    <Card
      role="group"
      aria-label={label}
      style={[styles.card, { borderColor }, style]}
    >
      <PanelScrollView contentContainerStyle={styles.content}>
        {caption !== undefined && (
          <AppText
            size="caption"
            weight="semibold"
            color="primary"
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
        <AppText color={isMuted ? 'foregroundMuted' : 'foreground'}>
          {text}
        </AppText>
      </PanelScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: 1 },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  caption: { letterSpacing: 0.5, textTransform: 'uppercase' },
});
