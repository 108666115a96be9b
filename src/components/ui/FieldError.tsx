import type { ReactElement } from 'react';

import { Typography } from './Typography';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export const FieldError = ({ message, className }: FieldErrorProps): ReactElement | null => {
  if (!message) return null;

  return (
    <Typography variant="caption" color="danger" role="alert" className={className}>
      {message}
    </Typography>
  );
};
