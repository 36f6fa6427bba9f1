import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSharedState } from '../../../appWindow/sharedState';
import { useAction } from '../../../appWindow/useAction';
import { updateDraft } from '../../../domain/photos/draftRepository';
import type { PhotoDraft } from '../../../domain/photos/photo';
import { PHOTO_VIEW_LABELS } from '../../../domain/photos/photoViews';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { space } from '../../../ui/tokens';

interface BatchViewHintProps {
  draft: PhotoDraft;
  drafts: PhotoDraft[];
}

/** Imported photos all start with the same view, which is only a guess. */
export function BatchViewHint({ draft, drafts }: BatchViewHintProps): ReactElement | null {
  const context = useSharedState();
  const { photoView } = draft;
  const otherDrafts = drafts.filter(
    ({ id, source, lesionId }) => id !== draft.id && source === 'library' && !lesionId,
  );
  const applyViewToAll = useAction(() => {
    for (const { id } of otherDrafts) updateDraft(context, id, { photoView });
  }, 'Your change couldn’t be stored');

  if (draft.source !== 'library' || otherDrafts.length === 0) return null;

  // Once the other drafts differ among themselves, the button would undo the user's sorting.
  const otherViews = new Set(otherDrafts.map((otherDraft) => otherDraft.photoView));
  if (otherDrafts.length > 1 && otherViews.size === 1 && !otherViews.has(photoView)) {
    return (
      <Button
        label={`Use ${PHOTO_VIEW_LABELS[photoView]} for all ${otherDrafts.length + 1}`}
        variant="text"
        isCompact
        onPress={applyViewToAll.run}
      />
    );
  }
  return (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      Check each photo’s view, so that the right ones are paired.
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.xs } });
