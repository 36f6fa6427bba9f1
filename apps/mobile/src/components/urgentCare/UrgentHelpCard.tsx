import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { URGENT_HELP_TITLE } from '../../content/urgentHelp';
import { detectUrgentSymptoms } from '../../domain/urgentCare/detectUrgentSymptoms';
import { Banner } from '../../ui/Banner';

/** Above every field's limit; it only keeps typing responsive after a very long paste. */
const MAX_SCANNED_LENGTH = 4000;

/** Renders only while `text` mentions an urgent symptom. */
export function UrgentHelpCard({ text }: { text: string }): ReactElement | null {
  const { navigate } = useNavigation();
  const scannedText = useDeferredValue(text.slice(0, MAX_SCANNED_LENGTH));
  const isUrgent = useMemo(() => detectUrgentSymptoms(scannedText).length > 0, [scannedText]);
  if (!isUrgent) return null;
  return (
    <Banner
      tone="danger"
      icon={Siren}
      title="This may need urgent help"
      message="If this is happening now, don’t wait. It may need a dentist today, or emergency care."
      action={{ label: URGENT_HELP_TITLE, onPress: () => navigate('UrgentHelp') }}
    />
  );
}
