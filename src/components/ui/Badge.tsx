import type { ReactElement } from 'react';

import { type Tone, TONES } from '@/constants/theme';
import type { IconName } from '@/types/ui';

import { Icon } from './Icon';
import { TintedView } from './TintedView';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = ({ label, tone, icon }: BadgeProps): ReactElement => (
  <TintedView tone={tone} className="min-h-6 flex-row items-center gap-1 rounded-badge px-2">
    {icon && <Icon name={icon} size={13} color={TONES[tone].foreground} />}
    <Typography variant="small" color={TONES[tone].foreground} numberOfLines={1}>
      {label}
    </Typography>
  </TintedView>
);
