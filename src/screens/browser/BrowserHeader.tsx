import { type ReactElement, useLayoutEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { getBareHost } from '@/utils/links/getBareHost';
import { parseHttpUrl } from '@/utils/links/parseHttpUrl';

/** The width kept free on each side of the title; the native header does not constrain it. */
const BUTTON_AREA_WIDTH = 76;

interface BrowserHeaderProps {
  title: string;
  url: string;
}

const PageTitle = ({ title, url }: BrowserHeaderProps): ReactElement => {
  const { width } = useWindowDimensions();
  const parsedUrl = parseHttpUrl(url);
  // The ASCII form exposes a host that imitates another with look-alike Unicode letters.
  const host = parsedUrl && getBareHost(parsedUrl);

  return (
    <View className="items-center" style={{ maxWidth: width - 2 * BUTTON_AREA_WIDTH }}>
      {title !== '' && (
        <Typography weight="semibold" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Typography>
      )}
      <Typography
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={1.2}
      >
        {host}
      </Typography>
    </View>
  );
};

export const BrowserHeader = ({ title, url }: BrowserHeaderProps): ReactElement => {
  const navigation = useStackNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: () => <PageTitle title={title} url={url} /> });
  }, [navigation, title, url]);

  return <ScreenHeader left={<BackButton kind="close" />} />;
};
