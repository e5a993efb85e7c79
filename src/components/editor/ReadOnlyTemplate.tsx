import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Template } from '../../domain/records';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { getCategoryLabel } from '../categories/labels';
import { AppBar } from '../layout/AppBar';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ScrollContent } from '../layout/ScrollContent';
import { FavoriteButton } from '../templates/FavoriteButton';
import { TemplateText } from '../templates/TemplateText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { useCopyTemplate } from './useCopyTemplate';

interface Props {
  template: Template;
  onCopied: (copyId: string) => void;
  onBack: () => void;
}

/** A company template as a member sees it. */
export function ReadOnlyTemplate({
  template,
  onCopied,
  onBack,
}: Props): ReactNode {
  const { data: tree } = useCategoryTree(template.scope);
  const copyTemplate = useCopyTemplate(onCopied);
  return (
    <ScreenLayout
      header={
        <AppBar
          title="Company template"
          onBack={onBack}
          trailing={<FavoriteButton template={template} />}
        />
      }
      footer={
        <Button
          label="Copy to personal"
          icon={Copy}
          onPress={() => copyTemplate(template, 'personal')}
        />
      }
    >
      <ScrollContent>
        <Notice
          message="Only managers can edit this template"
          severity="info"
          icon={Lock}
        />
        <Card style={styles.card}>
          <AppText role="heading" size="title" weight="bold">
            {template.title}
          </AppText>
          <TemplateText text={template.body} />
        </Card>
        <ListGroup>
          <ListItem
            icon={Folder}
            label="Category"
            value={getCategoryLabel(tree, template.categoryId)}
          />
          {template.shortcut !== null && (
            <ListItem
              icon={Zap}
              label="Shortcut"
              value={`/${template.shortcut}`}
            />
          )}
        </ListGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
