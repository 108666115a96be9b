import type { SaveAggregate } from '@/types/save';

/** Returns `save` with a moment for the time in its link, unless it has one at that second. */
export function addLinkMoment(
  save: SaveAggregate,
  { seconds, label }: { seconds: number | null; label: string },
  generateId: () => string
): SaveAggregate {
  if (seconds === null || save.moments.some(moment => moment.seconds === seconds)) return save;

  const moment = { id: generateId(), saveId: save.id, label, seconds, fromLink: true };
  return { ...save, moments: [...save.moments, moment] };
}
