import type { Stores } from '@/store/createStores';

import { createRequiredContext } from './createRequiredContext';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
