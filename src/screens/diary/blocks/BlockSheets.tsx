import {
  toInstant,
  type Block,
  type BlockOccurrence,
  type SavedBlock,
  type TimeRange,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { useHaptics } from '@/ui/haptics';
import { useToast } from '@/ui/ToastProvider';

import { BlockDetailSheet } from './BlockDetailSheet';
import { BlockFormSheet } from './BlockFormSheet';
import { ClashSheet } from './ClashSheet';
import { RemoveBlockSheet } from './RemoveBlockSheet';

export type BlockSheetState =
  | { name: 'form'; range: TimeRange; block?: Block }
  | { name: 'detail' | 'remove'; occurrence: BlockOccurrence }
  | { name: 'clashes'; block: SavedBlock };

interface BlockSheetsProps {
  sheet: BlockSheetState;
  onChange: (sheet: BlockSheetState | null) => void;
  onSaved: (block: Block) => void;
}

/** Shows one of the block sheets, and decides which follows it. */
export function BlockSheets({ sheet, onChange, onSaved }: BlockSheetsProps): ReactNode {
  const playHaptic = useHaptics();
  const { showSuccess } = useToast();
  const closeSheet = (): void => onChange(null);

  function editBlock(block: Block): void {
    onChange({
      name: 'form',
      block,
      range: { start: toInstant(block.startAt), end: toInstant(block.endAt) },
    });
  }

  function handleSaved(block: SavedBlock): void {
    onSaved(block);
    if (block.clashes.length > 0) {
      playHaptic('warning');
      onChange({ name: 'clashes', block });
    } else {
      showSuccess('Block saved');
      closeSheet();
    }
  }

  switch (sheet.name) {
    case 'form':
      return (
        <BlockFormSheet
          range={sheet.range}
          block={sheet.block}
          onSaved={handleSaved}
          onClose={closeSheet}
        />
      );
    case 'detail':
      return (
        <BlockDetailSheet
          occurrence={sheet.occurrence}
          onEdit={() => editBlock(sheet.occurrence.block)}
          onRemove={() => onChange({ ...sheet, name: 'remove' })}
          onReviewClashes={(block) => onChange({ name: 'clashes', block })}
          onSaved={handleSaved}
          onClose={closeSheet}
        />
      );
    case 'remove':
      return <RemoveBlockSheet occurrence={sheet.occurrence} onClose={closeSheet} />;
    case 'clashes':
      return <ClashSheet block={sheet.block} onClose={closeSheet} />;
  }
}
