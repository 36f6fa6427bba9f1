import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import type { VisionLabel } from '../../database/schema/photoReadings';
import { DENTIST_ADVICE } from '../../domain/photoReadings/readingText';
import {
  describeSoftTissueFindings,
  LABEL_DEFINITIONS,
} from '../../domain/photoReadings/visionLabels';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SectionHeader } from '../../ui/SectionHeader';

/** The label chips, and the advice that a sore, patch or lump always gets. */
export function NoticedLabels({ labels }: { labels: readonly VisionLabel[] }): ReactElement | null {
  const navigation = useNavigation();
  const softTissueFindings = describeSoftTissueFindings(labels);
  if (labels.length === 0) return null;

  return (
    <>
      <SectionHeader title="What the model noticed" />
      <ChipRow isWrapping>
        {labels.map((label) => (
          <Chip
            key={label}
            label={LABEL_DEFINITIONS[label].displayName}
            tone={describeSoftTissueFindings([label]) ? 'warning' : 'accent'}
          />
        ))}
      </ChipRow>
      {softTissueFindings && (
        <Banner
          tone="warning"
          icon={Stethoscope}
          title={DENTIST_ADVICE}
          message={`The model may have seen a ${softTissueFindings}. A photo can’t show what it is. Book a visit, even if it doesn’t hurt.`}
          action={{
            label: 'Which signs matter',
            onPress: () => navigation.navigate('PackDetail', { packId: 'oralCancer' }),
          }}
        />
      )}
    </>
  );
}
