import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useAppState } from '@/hooks/app/useAppState';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';
import { APPEARANCES, LAYOUTS } from '@/types/appState';

import { LanguageRow } from './LanguageRow';

export const PreferencesSection = (): ReactElement => {
  const { t } = useTranslation();
  const updateAppState = useUpdateAppState();
  const selectedAppearance = useAppState(state => state.appearance);
  const selectedLayout = useAppState(state => state.layout);

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <View className="px-3.5 py-2">
          <SegmentedControl
            values={APPEARANCES}
            selectedValue={selectedAppearance}
            getLabel={appearance => t(`settings.appearances.${appearance}`)}
            onChange={appearance => updateAppState({ appearance })}
          />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-y-2 px-3.5 py-1.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon="grid" tone="violet" />
            <Typography weight="medium">{t('settings.layout')}</Typography>
          </View>
          <SegmentedControl
            values={LAYOUTS}
            selectedValue={selectedLayout}
            getLabel={layout => t(`settings.layouts.${layout}`)}
            onChange={layout => updateAppState({ layout })}
          />
        </View>
        <LanguageRow />
      </RowGroup>
    </Section>
  );
};
