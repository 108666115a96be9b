import { createContext } from 'react';

/** Limits the system text size inside a container that cannot grow. Undefined means no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
