import type { ReactElement } from 'react';

import { PhotoTile } from '../../../components/photos/PhotoTile';
import type { PhotoDraft } from '../../../domain/photos/photo';
import { getSubjectLabel } from '../../../domain/photos/photoViews';
import { ChipRow } from '../../../ui/ChipRow';

interface DraftTilesProps {
  drafts: PhotoDraft[];
  selectedId: string;
  onSelect: (draftId: string) => void;
}

export function DraftTiles({ drafts, selectedId, onSelect }: DraftTilesProps): ReactElement {
  return (
    <ChipRow>
      {drafts.map((draft, index) => (
        <PhotoTile
          key={draft.id}
          photo={draft}
          caption={getSubjectLabel(draft)}
          warning={draft.dateIssue && 'No date'}
          aria-label={`Photo ${index + 1}, ${getSubjectLabel(draft)}${draft.dateIssue ? ', no date' : ''}`}
          isSelected={draft.id === selectedId}
          onPress={() => onSelect(draft.id)}
        />
      ))}
    </ChipRow>
  );
}
