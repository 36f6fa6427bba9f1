import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

const TEXTS = {
  denied: {
    title: 'Camera access is off',
    message: 'Turn it on in your device’s settings to take photos here.',
    remedyLabel: 'Open Settings',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app or window may be using it. Your photos and notes are safe.',
    remedyLabel: 'Try again',
  },
};

interface CameraUnavailableProps {
  reason: keyof typeof TEXTS;
  onRemedy: () => void;
  onOpenLibrary: () => void;
}

export function CameraUnavailable({
  reason,
  onRemedy,
  onOpenLibrary,
}: CameraUnavailableProps): ReactElement {
  const { title, message, remedyLabel } = TEXTS[reason];
  return (
    <EmptyState icon={CameraOff} tone="warning" title={title} message={message}>
      <Button label={remedyLabel} onPress={onRemedy} />
      <Button label="Choose from library" variant="text" onPress={onOpenLibrary} />
    </EmptyState>
  );
}
