import { useCallback, useState } from 'react';
import { deleteColors, palettesHolding } from '../stores/archive';
import { counted } from '../utils/wording';

/**
 * Removing one saved color, which asks first if a palette holds it.
 * `question` is the props for a ConfirmDialog, or null.
 */
export function useColorRemoval(onRemoved) {
  const [question, setQuestion] = useState(null);

  const remove = useCallback(
    (hex) => {
      const onConfirm = () => {
        deleteColors([hex]);
        onRemoved?.();
      };
      const holders = palettesHolding([hex]);
      if (!holders.length) return onConfirm();
      const where =
        holders.length === 1 ? `“${holders[0].name}”` : counted(holders.length, 'palette');
      return setQuestion({
        title: `Remove ${hex}?`,
        message: `It will also leave ${where}.`,
        action: 'Remove',
        onConfirm,
        onClose: () => setQuestion(null),
      });
    },
    [onRemoved],
  );

  return { remove, question };
}
