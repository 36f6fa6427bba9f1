import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { STOREFRONTS } from '../../domain/purchases/storefronts';

interface StorefrontActions {
  storeName: string;
  openTerms: () => void;
  openSubscriptions: () => void;
}

export function useStorefront(): StorefrontActions {
  const { deviceInfo, linkOpener } = useSharedState();
  const { name, termsUrl, subscriptionsUrl } = STOREFRONTS[deviceInfo.platform];
  const openLink = useAction((url: string) => linkOpener.openUrl(url), 'Couldn’t open the link');
  return {
    storeName: name,
    openTerms: () => openLink.run(termsUrl),
    openSubscriptions: () => openLink.run(subscriptionsUrl),
  };
}
