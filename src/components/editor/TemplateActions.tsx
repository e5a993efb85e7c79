import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { canEditScope, type Template } from '../../domain/records';
import { useSession } from '../../hooks/useSession';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { useCopyTemplate } from './useCopyTemplate';

interface Props {
  template: Template;
  onDelete: () => void;
}

export function TemplateActions({ template, onDelete }: Props): ReactNode {
  const { account } = useSession();
  const copyTemplate = useCopyTemplate();
  const otherScope = template.scope === 'personal' ? 'company' : 'personal';
  return (
    <ListGroup>
      {canEditScope(account, otherScope) && (
        <ListItem
          icon={Copy}
          label={`Copy to ${otherScope}`}
          hasChevron={false}
          onPress={() => copyTemplate(template, otherScope)}
        />
      )}
      <ListItem
        icon={Trash}
        label="Delete template"
        isDestructive
        onPress={onDelete}
      />
    </ListGroup>
  );
}
