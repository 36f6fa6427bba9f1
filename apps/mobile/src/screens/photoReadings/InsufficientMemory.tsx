import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function InsufficientMemory({ photoId }: { photoId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Cpu}
      title="Not enough memory"
      message="Reading a photo takes a device with at least 5 GB of memory. You can still write down what you see, or save a question for your dentist."
    >
      <Button label="Add a note" onPress={() => navigation.navigate('EditPhoto', { photoId })} />
      <Button
        label="Write a visit question"
        variant="text"
        onPress={() => navigation.navigate('VisitQuestionEditor')}
      />
    </EmptyState>
  );
}
