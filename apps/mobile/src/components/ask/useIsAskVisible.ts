import { useSetting } from '../../appWindow/useSetting';
import { useSystemModelAvailability } from '../inference/useSystemModelAvailability';

export function useIsAskVisible(): boolean {
  const isTurnedOn = useSetting('onDeviceAnswers');
  const isAvailable = useSystemModelAvailability(isTurnedOn);
  return isTurnedOn && isAvailable === true;
}
