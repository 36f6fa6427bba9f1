import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useIsOffline } from '../../appWindow/useIsOffline';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

interface LinkRowProps {
  title: string;
  subtitle: string;
  href: string;
}

/** Opens `href` in the browser. Offline it is plain text. */
export function LinkRow({ title, subtitle, href }: LinkRowProps): ReactElement {
  const { linkOpener } = useSharedState();
  const isOffline = useIsOffline();
  const openLink = useAction(() => linkOpener.openUrl(href), 'Couldn’t open the link');
  if (isOffline) return <ListRow title={title} subtitle={subtitle} />;
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon icon={ArrowUpRight} size={18} color="outline" />}
      onPress={() => openLink.run()}
    />
  );
}
