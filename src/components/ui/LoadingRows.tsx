import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/ThemeContext';
import { Card } from './Card';
import { useIsMotionReduced } from './useIsMotionReduced';

interface Props {
  /** What is loading, for screen readers. */
  label: string;
  rowCount: number;
}

export const LoadingRows = memo(function LoadingRows({
  label,
  rowCount,
}: Props) {
  const { Skeleton } = usePlatform();
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Card accessible role="progressbar" aria-label={label} aria-busy>
      <Skeleton
        backgroundColor={colors.divider}
        highlightColor={colors.controlBackground}
        isAnimated={!isMotionReduced}
      >
        <View>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.titleBar} />
              <View style={styles.textBar} />
            </View>
          ))}
        </View>
      </Skeleton>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  titleBar: { width: '45%', height: 14, borderRadius: radii.sm },
  textBar: { width: '90%', height: 12, borderRadius: radii.sm },
});
