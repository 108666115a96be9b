import { findSaveAggregate } from '@/database/saveAggregateRepository';
import type { Services } from '@/services/Services';
import type { OpenEvent } from '@/types/activity';
import { buildMomentUrl } from '@/utils/links/buildMomentUrl';

export type SourceReference = Pick<OpenEvent, 'saveId' | 'momentId'>;

/** Returns the save's URL, at the moment's time where the provider supports one. */
export async function getSourceUrl(
  { database }: Services,
  { saveId, momentId }: SourceReference
): Promise<string> {
  const save = await findSaveAggregate(database, saveId);
  if (!save) throw new Error(`No save exists with saveId ${saveId}`);

  const moment = save.moments.find(({ id }) => id === momentId);
  return (moment && buildMomentUrl(save, moment.seconds)) ?? save.url;
}
