import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveStackIllustration } from '@/components/saves/SaveStackIllustration';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { usePasteLink } from '@/hooks/capture/usePasteLink';
import { useStartImport } from '@/hooks/transfer/useStartImport';

export const EmptyVault = ({ header }: { header: ReactElement }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const pasteLink = usePasteLink();
  const startImport = useStartImport();

  const pasteButton = (
    <ActionButton
      label={t('vault.paste')}
      icon="clipboard-outline"
      onPress={pasteLink}
      className="flex-1"
    />
  );

  return (
    <ScrollScreen footer={pasteButton}>
      {header}
      <View className="grow justify-center gap-2 pt-4">
        <SaveStackIllustration />
        <Typography variant="title" role="heading" className="mt-2 text-center">
          {t('vault.emptyTitle')}
        </Typography>
        <Typography color="textMuted" className="mb-4 px-6 text-center">
          {t('vault.emptyMessage')}
        </Typography>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="share-outline" tone="primary" />}
            title={t('vault.shareTitle')}
            subtitle={t('vault.shareSubtitle')}
          />
          <ListRow
            leading={<IconTile icon="download-outline" tone="violet" />}
            title={t('vault.importTitle')}
            subtitle={t('vault.importSubtitle')}
            onPress={startImport}
          />
        </RowGroup>
        <ActionButton
          label={t('vault.seeGuide')}
          variant="plain"
          onPress={() => navigation.navigate('Guide')}
        />
      </View>
    </ScrollScreen>
  );
};
