import type { ReactElement, ReactNode } from 'react';

import type { PhotoView } from '../../domain/photos/photo';
import { ALL_PHOTO_VIEWS, PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface PhotoViewChipsProps {
  value: PhotoView;
  onChange: (photoView: PhotoView) => void;
  isWrapping?: boolean;
  /** Chips shown before the views. */
  children?: ReactNode;
}

export function PhotoViewChips({
  value,
  onChange,
  isWrapping,
  children,
}: PhotoViewChipsProps): ReactElement {
  return (
    <ChipRow isWrapping={isWrapping}>
      {children}
      {ALL_PHOTO_VIEWS.map((photoView) => (
        <Chip
          key={photoView}
          label={PHOTO_VIEW_LABELS[photoView]}
          isSelected={photoView === value}
          onPress={() => onChange(photoView)}
        />
      ))}
    </ChipRow>
  );
}
