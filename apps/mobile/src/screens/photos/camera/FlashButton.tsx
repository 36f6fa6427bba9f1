import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';

import { IconButton } from '../../../ui/IconButton';

interface FlashButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function FlashButton({ isOn, onChange }: FlashButtonProps): ReactElement {
  return (
    <IconButton
      icon={isOn ? Zap : ZapOff}
      label={isOn ? 'Turn flash off' : 'Turn flash on'}
      variant={isOn ? 'primary' : 'surface'}
      onPress={() => onChange(!isOn)}
    />
  );
}
