import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import type { FileStyle } from './fileStyles';

interface FileRowProps extends FileStyle {
  title: string;
  subtitle: string;
}

export const FileRow = ({ icon, tone, ...texts }: FileRowProps): ReactElement => (
  <ListRow {...texts} maxLineCount={2} leading={<IconTile icon={icon} tone={tone} size={44} />} />
);
