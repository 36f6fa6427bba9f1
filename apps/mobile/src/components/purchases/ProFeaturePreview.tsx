import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface ProFeaturePreviewProps {
  title: string;
  message: string;
  illustration: ReactNode;
}

/** Stands in for a Pro feature: what it gives, and the one way to get it. */
export function ProFeaturePreview({ message, ...props }: ProFeaturePreviewProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <EmptyState {...props} message={`${message} It’s part of Pro.`}>
      <Button label="See Pro" onPress={() => navigate('Pro')} />
    </EmptyState>
  );
}
