import type { ReactElement } from 'react';

import { useAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';

/** Sits above the save button, because the field that it names may be scrolled out of view. */
export function FormError({ message }: { message: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color="danger" align="center">
      {message}
    </AppText>
  );
}
