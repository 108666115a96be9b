import type { SaveAggregate } from '@/types/save';

export const MembershipSection = (_: { save: SaveAggregate }): null => null;
