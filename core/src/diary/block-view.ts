import type { Block } from '../api/schemas/diary.ts';
import type { BlockRecord } from '../slots/blocks.ts';
import { toInstant, toIso } from '../time/instant.ts';

export function toBlockView(block: BlockRecord): Block {
  return { ...block, startAt: toIso(block.startAt), endAt: toIso(block.endAt) };
}

/** A one-off block drops any repeat settings, which would otherwise hide its only occurrence. */
export function toBlockRecord(block: Block): BlockRecord {
  const record = { ...block, startAt: toInstant(block.startAt), endAt: toInstant(block.endAt) };
  return block.repeatsWeekly ? record : { ...record, repeatUntil: null, skippedDates: [] };
}
