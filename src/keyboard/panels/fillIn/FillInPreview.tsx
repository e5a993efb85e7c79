import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { PlaceholderTag } from '../../../components/templates/PlaceholderTag';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../constants/layout';
import {
  parseSegmentsWithDefaults,
  resolvePlaceholder,
  type PlaceholderValues,
} from '../../../domain/placeholders';
import { textSizes } from '../../../theme/typography';
import { PanelScrollView } from '../shared/PanelScrollView';

/** Keeps the active placeholder's line and the one above it in view. */
const SCROLL_MARGIN = 2 * textSizes.small.lineHeight;

interface Props {
  text: string;
  values: PlaceholderValues;
  activeKey: string;
}

export function FillInPreview({ text, values, activeKey }: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [activeBottom, setActiveBottom] = useState(0);
  useEffect(() => {
    scrollView.current?.scrollTo({
      y: Math.max(0, activeBottom - SCROLL_MARGIN),
      animated: false,
    });
  }, [activeBottom]);

  const segments = parseSegmentsWithDefaults(text);
  const activeIndex = segments.findIndex(
    segment => segment.type === 'placeholder' && segment.key === activeKey,
  );
  const spans = segments.map((segment, index) =>
    segment.type === 'text' ? (
      segment.text
    ) : (
      <PlaceholderTag
        key={index}
        label={resolvePlaceholder(segment, values) || segment.name}
        isActive={segment.key === activeKey}
      />
    ),
  );

  return (
    <Card role="group" aria-label="Preview" style={styles.card}>
      <PanelScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <View>
          <AppText size="small">{spans}</AppText>
          {/* A nested Text reports no layout, so the text up to it is measured. */}
          <View
            aria-hidden
            style={styles.measured}
            onLayout={event => setActiveBottom(event.nativeEvent.layout.height)}
          >
            <AppText size="small">{spans.slice(0, activeIndex + 1)}</AppText>
          </View>
        </View>
      </PanelScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  measured: {
    position: 'absolute',
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
});
