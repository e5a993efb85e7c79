import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../../constants/layout';
import { usePanelLayout } from '../../KeyboardContext';
import { useIsPanelShort } from './useIsPanelShort';

interface Props {
  header?: ReactNode;
  /** Fills the remaining space. */
  children: ReactNode;
  /** Drawn below `children`, or beside them in landscape. */
  controls?: ReactNode;
}

export function PanelFrame({ header, children, controls }: Props): ReactNode {
  const isShort = useIsPanelShort();
  const isSingleRow = usePanelLayout().height < 2 * MIN_TOUCH_TARGET;
  return (
    <View style={[styles.frame, isSingleRow && styles.row]}>
      {header ? (
        <View style={isSingleRow && styles.sideHeader}>{header}</View>
      ) : null}
      <View style={[styles.body, isShort && styles.row]}>
        <View style={styles.content}>{children}</View>
        {controls ? (
          <View style={isShort && styles.sideControls}>{controls}</View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  body: { flex: 1, rowGap: spacing.xs, columnGap: spacing.sm },
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  sideHeader: { width: '45%', paddingEnd: spacing.sm },
  sideControls: { width: '45%', justifyContent: 'flex-end' },
});
