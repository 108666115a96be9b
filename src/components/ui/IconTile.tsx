import type { ReactElement } from 'react';

import { type Tone, TONES } from '@/constants/theme';
import type { IconName } from '@/types/ui';

import { Icon } from './Icon';
import { TintedView } from './TintedView';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export const IconTile = ({ icon, tone, size = 36 }: IconTileProps): ReactElement => (
  <TintedView
    tone={tone}
    className="items-center justify-center"
    style={{ width: size, height: size, borderRadius: Math.round(size * 0.29) }}
  >
    <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].foreground} />
  </TintedView>
);
