import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Dialog } from './Dialog';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface DeleteGroupProps {
  label: string;
  footer?: string;
  dialogTitle: string;
  dialogText: string;
  onDelete: () => void;
}

/** A destructive row that asks for confirmation. */
export function DeleteGroup({
  label,
  footer,
  dialogTitle,
  dialogText,
  onDelete,
}: DeleteGroupProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <ListGroup footer={footer}>
      <ListRow
        title={label}
        titleColor="scoreTightText"
        leading={<IconTile icon={Trash2} tone="tight" />}
        minHeight={56}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={Trash2}
        title={dialogTitle}
        text={dialogText}
        confirmLabel={label}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </ListGroup>
  );
}
