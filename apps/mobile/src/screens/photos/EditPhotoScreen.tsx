import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { updatePhotoDetails } from '../../domain/photos/editPhoto';
import type { PhotoDetails } from '../../domain/photos/photo';
import { getPhoto } from '../../domain/photos/photoRepository';
import { findNoteError } from '../../domain/text/note';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { MediaScreen } from '../../ui/MediaScreen';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { radius } from '../../ui/tokens';
import { PhotoDetailsFields } from './PhotoDetailsFields';

const EDITABLE_FIELDS = ['photoView', 'localDate', 'note'] as const;

export function EditPhotoScreen({ navigation, route }: ScreenProps<'EditPhoto'>): ReactElement {
  const { photoId } = route.params;
  const context = useSharedState();
  const { isWide } = useAppWindow();
  const photo = useQuery(getPhoto, photoId);
  // Only touched fields are held here, so the others follow edits made in another window.
  const [changes, setChanges] = useState<Partial<PhotoDetails>>({});
  const details = photo && { ...photo, ...changes };
  const { allowLeaving } = useUnsavedChangesGuard(
    EDITABLE_FIELDS.some((field) => details?.[field] !== photo?.[field]),
  );
  useCloseWhenRemoved(!photo);

  const save = useAction(() => {
    updatePhotoDetails(context, photoId, changes);
    allowLeaving();
    navigation.goBack();
  }, 'Your changes couldn’t be saved');

  if (!details) return <Screen>{null}</Screen>;

  return (
    <MediaScreen
      media={
        isWide ? (
          <PhotoImage photo={details} style={styles.photo} />
        ) : (
          <PhotoThumbnail photo={details} style={styles.thumbnail} />
        )
      }
      header={
        <ScreenHeader title="Edit photo" backKind="close" onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          label="Save changes"
          isDisabled={findNoteError(details.note) !== undefined}
          onPress={save.run}
        />
      }
    >
      <PhotoDetailsFields
        details={details}
        onChange={(fields) => setChanges((current) => ({ ...current, ...fields }))}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.photo },
  thumbnail: { width: 176, height: 132, alignSelf: 'center', borderRadius: radius.photo },
});
