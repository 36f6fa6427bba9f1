import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useIsOffline } from '../../appWindow/useIsOffline';
import { LinkRow } from '../../components/packs/LinkRow';
import type { Pack } from '../../content/pack';
import { listConditionCodes, listLibraryEntries } from '../../domain/packs/packLookup';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';

export function LibrarySection({ pack }: { pack: Pack }): ReactElement | null {
  const isOffline = useIsOffline();
  const entries = listLibraryEntries(listConditionCodes(pack));
  if (entries.length === 0) return null;
  if (isOffline)
    return (
      <Banner
        icon={WifiOff}
        message="You’re offline. Links to further reading will be back when you reconnect."
      />
    );
  return (
    <>
      <SectionHeader title="More from a health library" />
      <Card>
        {entries.map(({ title, publisher, href }) => (
          <LinkRow key={href} title={title} subtitle={publisher} href={href} />
        ))}
      </Card>
    </>
  );
}
