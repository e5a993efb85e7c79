import { useState, type ReactNode } from 'react';
import { DraftList } from '../ai/DraftList';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface Props {
  drafts: string[];
  onReplace: (draft: string) => void;
  onClose: () => void;
}

export function ImprovementSheet({
  drafts,
  onReplace,
  onClose,
}: Props): ReactNode {
  const [selectedDraft, setSelectedDraft] = useState(drafts[0] ?? '');
  return (
    <ConfirmSheet
      title="Improved message"
      message="Your message stays as it is until you replace it."
      confirmLabel="Replace"
      cancelLabel="Keep mine"
      onConfirm={() => onReplace(selectedDraft)}
      onCancel={onClose}
    >
      <DraftList
        drafts={drafts}
        selectedDraft={selectedDraft}
        onSelect={setSelectedDraft}
      />
    </ConfirmSheet>
  );
}
