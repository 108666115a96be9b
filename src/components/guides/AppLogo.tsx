import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import logo from '@assets/logo.png';

export const AppLogo = ({ size }: { size: number }): ReactElement => (
  <Image source={logo} accessible={false} style={{ width: size, height: size }} />
);
