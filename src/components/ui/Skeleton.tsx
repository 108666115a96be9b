import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SkeletonProps extends PropsWithChildren {
  className?: string;
}

/** Wraps placeholder blocks, and announces them to screen readers as one loading element. */
export const Skeleton = ({ className, children }: SkeletonProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
};

export const SkeletonBlock = ({ className }: { className: string }): ReactElement => (
  <View className={clsx('rounded-input bg-surfaceMuted', className)} />
);
