import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Template } from '../../domain/records';
import type { SearchResult } from '../../domain/search';
import { formatCategoryPath, SCOPE_LABELS } from '../categories/labels';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { createPreview } from './createPreview';
import { FavoriteButton } from './FavoriteButton';
import { HighlightedText } from './HighlightedText';
import { TemplateText } from './TemplateText';

/** At the default font scale. */
const PREVIEW_LINE_COUNT = 2;

interface Props {
  template: Template;
  onPress: (template: Template) => void;
  match?: SearchResult;
  /** Truncates the title and the preview. Without it the title wraps. */
  previewLines?: number;
  /** Tree depth, from 0. */
  depth?: number;
}

function getSubtitle(template: Template, match?: SearchResult): string {
  if (match === undefined) {
    return createPreview(template.body);
  }
  return match.snippetRanges.length > 0
    ? match.snippet
    : formatCategoryPath([SCOPE_LABELS[template.scope], ...match.categoryPath]);
}

export const TemplateRow = memo(function TemplateRow({
  template,
  onPress,
  match,
  previewLines,
  depth = 0,
}: Props) {
  const isWrapping = previewLines === undefined;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => onPress(template)}
        style={[
          styles.content,
          !isWrapping && styles.denseContent,
          { paddingStart: spacing.md + depth * spacing.lg },
        ]}
      >
        <View style={[styles.titleLine, isWrapping && styles.wrappingLine]}>
          <AppText
            weight="semibold"
            numberOfLines={previewLines}
            style={styles.shrinking}
          >
            <HighlightedText
              text={template.title}
              ranges={match?.titleRanges ?? []}
            />
          </AppText>
          {template.shortcut !== null && (
            <View style={isWrapping ? styles.shrinking : styles.clippedTag}>
              <Tag label={`/${template.shortcut}`} />
            </View>
          )}
          {template.isPending && (
            <View role="img" aria-label="Waiting to sync" collapsable={false}>
              <Icon icon={CloudUpload} size="sm" color="warning" />
            </View>
          )}
        </View>
        <TemplateText
          text={getSubtitle(template, match)}
          highlights={match?.snippetRanges}
          size="small"
          color="foregroundMuted"
          numberOfLines={
            previewLines ??
            Math.ceil(PREVIEW_LINE_COUNT * PixelRatio.getFontScale())
          }
          style={styles.preview}
        />
      </Touchable>
      <FavoriteButton template={template} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, gap: 2, justifyContent: 'center', paddingVertical: 10 },
  denseContent: { paddingVertical: 6 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  wrappingLine: { flexWrap: 'wrap', rowGap: 2 },
  // Keeps a right-to-left preview under its title.
  preview: { textAlign: 'left' },
  shrinking: { flexShrink: 1 },
  clippedTag: { maxWidth: '40%' },
});
