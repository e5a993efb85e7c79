import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { spacing } from '../../constants/layout';
import type { Template } from '../../domain/records';
import { useInsertTemplate } from '../panels/useInsertTemplate';

interface Props {
  templates: Template[];
  trigger: string;
}

export function ShortcutSuggestions({ templates, trigger }: Props): ReactNode {
  const insertTemplate = useInsertTemplate();
  return (
    <ScrollView
      // A new trigger has a new best match, so the list starts at its beginning.
      key={trigger}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {templates.map((template, index) => (
        <Chip
          key={template.id}
          icon={Zap}
          label={template.title}
          isTinted={index === 0}
          onPress={() => insertTemplate(template, trigger)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingRight: spacing.sm },
});
