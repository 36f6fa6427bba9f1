import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import type { PhotoView } from '../../../domain/photos/photo';
import { ALL_PHOTO_VIEWS, PHOTO_VIEW_LABELS } from '../../../domain/photos/photoViews';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';

interface CaptureModeChipsProps {
  photoView: PhotoView;
  onSelectView: (photoView: PhotoView) => void;
  onStartSet: () => void;
}

export function CaptureModeChips({
  photoView,
  onSelectView,
  onStartSet,
}: CaptureModeChipsProps): ReactElement {
  return (
    <ChipRow>
      <Chip label="Full set" icon={LayoutGrid} onPress={onStartSet} />
      {ALL_PHOTO_VIEWS.map((option) => (
        <Chip
          key={option}
          label={PHOTO_VIEW_LABELS[option]}
          isSelected={option === photoView}
          onPress={() => onSelectView(option)}
        />
      ))}
    </ChipRow>
  );
}
