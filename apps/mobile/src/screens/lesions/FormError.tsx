import type { ReactElement } from 'react';

import { AppText } from '../../ui/AppText';

/** Sits above the save button, because the field that it names may be scrolled out of view. */
export function FormError({ message }: { message: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="danger" align="center">
      {message}
    </AppText>
  );
}
