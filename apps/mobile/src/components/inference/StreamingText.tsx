import type { ReactElement } from 'react';

import { useSnapshot } from '../../appWindow/useSnapshot';
import type { SnapshotSource } from '../../domain/operations/snapshotStore';
import { AppText } from '../../ui/AppText';

/** The only component that subscribes to streamed text, so that a new sentence renders nothing else. */
export function StreamingText({ source }: { source: SnapshotSource<string> }): ReactElement | null {
  const text = useSnapshot(source);
  return text === '' ? null : <AppText>{text}</AppText>;
}
