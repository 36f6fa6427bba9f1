import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useAppWindow } from '../../appWindow/appWindow';
import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useToast } from '../../appWindow/toasts';
import { useAction } from '../../appWindow/useAction';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { describeImportFailures } from '../../components/photos/describeImportFailures';
import { discardDraft, listDrafts, updateDraft } from '../../domain/photos/draftRepository';
import type { PhotoDetails, PhotoDraft } from '../../domain/photos/photo';
import { saveDrafts } from '../../domain/photos/saveDrafts';
import { findNoteError } from '../../domain/text/note';
import type { ScreenProps } from '../../routeTypes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MediaScreen } from '../../ui/MediaScreen';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BatchViewHint } from './confirm/BatchViewHint';
import { DraftPreview } from './confirm/DraftPreview';
import { DraftTiles } from './confirm/DraftTiles';
import { QualityAdvice } from './confirm/QualityAdvice';
import { useDraftNotes } from './confirm/useDraftNotes';
import { useLeavePrompt } from './confirm/useLeavePrompt';
import { PhotoDetailsFields } from './PhotoDetailsFields';

const DATE_WARNINGS: Record<NonNullable<PhotoDraft['dateIssue']>, string> = {
  missing: 'This photo has no date, so we suggest today. Change it if the photo is older.',
  invalid: 'This photo’s date isn’t valid, so we suggest today. Change it if the photo is older.',
  future:
    'This photo is dated in the future, so we suggest today. Change it if the photo is older.',
};

/** Reviews all drafts of this window, one at a time, and saves them together. */
export function ConfirmPhotosScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmPhotos'>): ReactElement {
  const { importFailures = [] } = route.params ?? {};
  const context = useSharedState();
  const { windowId } = useAppWindow();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const drafts = useQuery(listDrafts, windowId);
  const { getNote, setNote, storeNotes } = useDraftNotes();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const draft = drafts.find(({ id }) => id === selectedId) ?? drafts[0];
  const isSingle = drafts.length <= 1;

  useLeavePrompt(drafts.length > 0, storeNotes);
  useCloseWhenRemoved(drafts.length === 0);

  const change = useAction((draftId: string, changes: Partial<PhotoDetails>) => {
    updateDraft(context, draftId, changes);
  }, 'Your change couldn’t be stored');

  const discard = useAction(async (draftId: string) => {
    const isConfirmed = await confirm({
      title: 'Discard this photo?',
      message: 'It won’t be added to your journal.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardDraft(context, draftId);
  }, 'The photo couldn’t be discarded');

  const save = useAction(async () => {
    const invalidDraft = drafts.find((candidate) => findNoteError(getNote(candidate)));
    if (invalidDraft) {
      setSelectedId(invalidDraft.id);
      showToast({ message: 'Shorten the note first' });
      return;
    }
    storeNotes();
    await saveDrafts(context, windowId);
    context.haptics.playHaptic('success');
    showToast({ message: isSingle ? 'Photo saved' : `${drafts.length} photos saved` });
  }, 'Saving didn’t finish');

  if (!draft) return <Screen>{null}</Screen>;

  const media = (
    <>
      {importFailures.length > 0 && (
        <Banner
          tone="danger"
          {...describeImportFailures(importFailures)}
          onDismiss={() => navigation.setParams({ importFailures: [] })}
        />
      )}
      {!isSingle && <DraftTiles drafts={drafts} selectedId={draft.id} onSelect={setSelectedId} />}
      <DraftPreview
        draft={draft}
        onCrop={() => navigation.navigate('CropPhoto', { draftId: draft.id })}
        onRetake={() =>
          navigation.push('Camera', {
            photoView: draft.photoView,
            lesionId: draft.lesionId ?? undefined,
            retakeDraftId: draft.id,
          })
        }
      />
    </>
  );

  return (
    <MediaScreen
      media={media}
      header={
        <ScreenHeader
          title={isSingle ? 'New photo' : `${drafts.length} new photos`}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon={Trash}
              label="Discard this photo"
              isDisabled={save.isRunning}
              onPress={() => discard.run(draft.id)}
            />
          }
        />
      }
      footer={
        <Button
          label={isSingle ? 'Save photo' : `Save ${drafts.length} photos`}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <QualityAdvice draft={draft} />
      <PhotoDetailsFields
        key={draft.id}
        details={{ ...draft, note: getNote(draft) }}
        dateWarning={draft.dateIssue && DATE_WARNINGS[draft.dateIssue]}
        viewHint={<BatchViewHint draft={draft} drafts={drafts} />}
        onChange={({ note, ...changes }) =>
          note === undefined ? change.run(draft.id, changes) : setNote(draft.id, note)
        }
      />
    </MediaScreen>
  );
}
