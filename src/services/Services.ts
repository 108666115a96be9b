import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { Database } from '@/types/sql';

/** The first parameter of every service: the platform adapters and the open database. */
export interface Services extends PlatformAdapters {
  database: Database;
}
