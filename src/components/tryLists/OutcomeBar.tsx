import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { OutcomeCounts } from '@/types/tryList';

import { OUTCOME_STYLES, SEGMENT_ORDER } from './tryListStyles';

/** One segment for each outcome in use. Decorative: the adjacent text states the progress. */
export const OutcomeBar = ({ outcomeCounts }: { outcomeCounts: OutcomeCounts }): ReactElement => {
  const { colors } = useTheme();

  return (
    <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-surfaceMuted">
      {SEGMENT_ORDER.filter(outcome => outcomeCounts[outcome] > 0).map(outcome => (
        <View
          key={outcome}
          style={{
            flex: outcomeCounts[outcome],
            backgroundColor: colors[OUTCOME_STYLES[outcome].barColor],
          }}
        />
      ))}
    </View>
  );
};
