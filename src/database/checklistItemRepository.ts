import type { ChecklistItem } from '@/types/saveChildren';
import type { SqlExecutor } from '@/types/sql';

export type ChecklistItemUpdate = Pick<ChecklistItem, 'id' | 'done'>;

/** Sets `done` on the item, and `updatedAt` on its save. */
export async function updateChecklistItem(
  transaction: SqlExecutor,
  { id, done }: ChecklistItemUpdate,
  updatedAt: number
): Promise<void> {
  await transaction.run('UPDATE checklistItem SET done = ? WHERE id = ?', [Number(done), id]);
  await transaction.run(
    'UPDATE save SET updatedAt = ? WHERE id = (SELECT saveId FROM checklistItem WHERE id = ?)',
    [updatedAt, id]
  );
}
