import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { UnlockOutcome } from '@/hooks/trial/useUnlockRequest';

const NOTICE_STYLES = {
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  cancelled: { tone: 'muted', icon: 'close-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  unreachable: { tone: 'danger', icon: 'cloud-offline-outline' },
  nothingToRestore: { tone: 'warning', icon: 'receipt-outline' },
} as const;

interface UnlockNoticeProps {
  outcome: Exclude<UnlockOutcome, 'purchased'>;
}

export const UnlockNotice = ({ outcome }: UnlockNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const title = t(`paywall.notices.${outcome}.title`);
  const message = t(`paywall.notices.${outcome}.message`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return <Banner {...NOTICE_STYLES[outcome]} title={title} message={message} />;
};
