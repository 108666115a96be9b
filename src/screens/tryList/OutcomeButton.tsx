import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OUTCOME_STYLES } from '@/components/tryLists/tryListStyles';
import { Icon } from '@/components/ui/Icon';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TONES } from '@/constants/theme';
import type { Outcome } from '@/types/tryList';

interface OutcomeButtonProps {
  outcome: Outcome;
  isReadOnly: boolean;
  onPress: () => void;
}

export const OutcomeButton = ({
  outcome,
  isReadOnly,
  onPress,
}: OutcomeButtonProps): ReactElement => {
  const { t } = useTranslation();
  const { tone, icon } = OUTCOME_STYLES[outcome];
  const color = TONES[tone].foreground;
  const outcomeName = t(`tryLists.outcome.${outcome}`);
  const label = t('tryLists.outcomeLabel', { outcome: outcomeName });

  const pill = (
    <TintedView
      tone={tone}
      className="my-1.5 min-h-8 flex-row items-center gap-1.5 rounded-full px-3"
    >
      <Icon name={icon} size={15} color={color} />
      <Typography variant="label" weight="semibold" color={color} className="shrink">
        {outcomeName}
      </Typography>
      <Icon name={isReadOnly ? 'lock-closed-outline' : 'chevron-down'} size={13} color={color} />
    </TintedView>
  );

  // A disabled Touchable is dimmed, which would take the recorded outcome below 4.5:1 contrast.
  if (isReadOnly) {
    return (
      <View accessible role="button" aria-label={label} aria-disabled className="max-w-full">
        {pill}
      </View>
    );
  }

  return (
    <Touchable label={label} onPress={onPress} className="max-w-full">
      {pill}
    </Touchable>
  );
};
