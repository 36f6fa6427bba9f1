import type { ReactElement } from 'react';

import { AppText } from '../../ui/AppText';

/** The technical cause, which the user can copy. The app reports nothing by itself. */
export function ErrorDetails({ error }: { error: unknown }): ReactElement {
  return (
    <AppText selectable variant="caption" color="textSecondary" align="center" numberOfLines={6}>
      {`Details: ${error instanceof Error ? error.message : String(error)}`}
    </AppText>
  );
}
