import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLinkActions } from '@/hooks/opening/useLinkActions';
import type { RelatedLink } from '@/types/saveChildren';
import { getDisplayHost } from '@/utils/links/getDisplayHost';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

import { CollapsibleRows } from './CollapsibleRows';

const RelatedLinkRow = ({ link: { url, label } }: { link: RelatedLink }): ReactElement => {
  const { openLink } = useLinkActions();
  const title = getDisplayTitle({ url, personalTitle: label, originalTitle: null });
  const host = getDisplayHost(url);

  return (
    <ListRow
      role="link"
      title={title}
      subtitle={title === host ? undefined : host}
      maxLineCount={2}
      leading={<IconTile icon="link" tone="violet" />}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openLink(url)}
    />
  );
};

export const RelatedLinkList = ({ links }: { links: readonly RelatedLink[] }): ReactElement => (
  <CollapsibleRows>
    {links.map(link => (
      <RelatedLinkRow key={link.id} link={link} />
    ))}
  </CollapsibleRows>
);
