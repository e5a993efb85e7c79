import BookOpen from 'lucide-react-native/icons/book-open';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TemplateText } from '../../../components/templates/TemplateText';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Touchable } from '../../../components/ui/Touchable';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { spacing } from '../../../constants/layout';
import type { DraftResult } from '../../../services/api/ai';
import { PanelFrame } from '../shared/PanelFrame';
import { PanelHeader } from '../shared/PanelHeader';
import { PanelScrollView } from '../shared/PanelScrollView';
import { useInsertion } from '../useInsertion';

interface Props {
  result: DraftResult;
  summary: string;
  errorMessage: string | null;
  onGenerate: () => void;
  onBack: () => void;
}

export function DraftList({
  result: { drafts, sources = [] },
  summary,
  errorMessage,
  onGenerate,
  onBack,
}: Props): ReactNode {
  const { startInsertion } = useInsertion();
  useAnnouncement(
    drafts.length === 1 ? '1 draft ready' : `${drafts.length} drafts ready`,
  );
  return (
    <PanelFrame
      header={
        <PanelHeader
          title={summary}
          isMuted
          backLabel="Edit message"
          onBack={onBack}
        >
          <Button
            label="Again"
            aria-label="Generate again"
            variant="text"
            icon={RefreshCw}
            isCompact
            onPress={onGenerate}
          />
        </PanelHeader>
      }
    >
      {errorMessage !== null && (
        <Notice message={errorMessage} style={styles.notice} />
      )}
      <PanelScrollView contentContainerStyle={styles.list}>
        {sources.length > 0 && (
          <View style={styles.sources}>
            <Icon icon={BookOpen} size="sm" />
            <AppText size="small" color="foregroundMuted" style={styles.text}>
              Based on {sources.map(({ title }) => `“${title}”`).join(' · ')}
            </AppText>
          </View>
        )}
        <View role="group" aria-label="Drafts" style={styles.list}>
          {drafts.map(text => (
            <Card key={text}>
              <Touchable
                accessibilityHint="Inserts this draft"
                onPress={() =>
                  startInsertion({ title: 'Reply', text, returnTo: 'reply' })
                }
                style={styles.draft}
              >
                <TemplateText text={text} size="small" style={styles.text} />
                <Icon icon={CornerDownLeft} color="primary" />
              </Touchable>
            </Card>
          ))}
        </View>
      </PanelScrollView>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
  list: { gap: spacing.sm },
  sources: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  draft: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
