import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { useAddPhoto } from '../../components/photos/useAddPhoto';
import { getClosure, type LesionWithEvents } from '../../domain/lesions/lesion';
import { reopenLesion } from '../../domain/lesions/lesionEdits';
import { formatLesionHistory } from '../../domain/lesions/lesionHistory';
import { getLesion } from '../../domain/lesions/lesionRepository';
import { listLesionPhotos } from '../../domain/photos/photoRepository';
import type { ScreenProps } from '../../routeTypes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MediaScreen } from '../../ui/MediaScreen';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { LesionActions } from './LesionActions';
import { LesionAdviceCard } from './LesionAdviceCard';
import { LesionHistory } from './LesionHistory';
import { LesionPhotos } from './LesionPhotos';
import { LesionSummary } from './LesionSummary';

type LesionDetailProps = ScreenProps<'LesionDetail'>;

export function LesionDetailScreen(props: LesionDetailProps): ReactElement {
  const lesion = useQuery(getLesion, props.route.params.lesionId);
  useCloseWhenRemoved(!lesion);
  return lesion ? <LesionDetail {...props} lesion={lesion} /> : <Screen>{null}</Screen>;
}

function LesionDetail({
  lesion,
  navigation,
  route,
}: LesionDetailProps & { lesion: LesionWithEvents }): ReactElement {
  const { lesionId, shouldAddPhoto } = route.params;
  const context = useSharedState();
  const photos = useQuery(listLesionPhotos, lesionId);
  const { addPhoto, notices } = useAddPhoto();
  const isActive = !getClosure(lesion);
  const addLesionPhoto = (): void => addPhoto({ photoView: 'other', lesionId });

  // A check-in returns here before the camera opens, so that it is saved whatever happens next.
  const addRequestedPhoto = useEffectEvent(() => {
    navigation.setParams({ shouldAddPhoto: false });
    addLesionPhoto();
  });
  useEffect(() => {
    if (shouldAddPhoto) addRequestedPhoto();
  }, [shouldAddPhoto]);

  const share = useAction(
    () => context.shareSheet.shareText(formatLesionHistory(context.dateFormatter, lesion, photos)),
    'The history couldn’t be shared',
  );
  const reopen = useAction(() => reopenLesion(context, lesionId), 'The spot couldn’t be reopened');

  return (
    <MediaScreen
      header={
        <ScreenHeader
          title={isActive ? 'Watching' : 'Past spot'}
          onBack={() => navigation.goBack()}
          trailing={<IconButton icon={Share} label="Share history" onPress={share.run} />}
        />
      }
      footer={
        isActive ? (
          <Button
            label="Check in"
            onPress={() => navigation.navigate('LesionCheckIn', { lesionId })}
          />
        ) : (
          <Button label="Reopen" variant="secondary" onPress={reopen.run} />
        )
      }
      media={
        <>
          <LesionSummary
            lesion={lesion}
            onEdit={() => navigation.navigate('LesionEditor', { lesionId })}
          />
          {isActive ? (
            <LesionAdviceCard lesion={lesion} />
          ) : (
            <Banner message="If it comes back or changes, reopen it and tell your dentist." />
          )}
          {notices}
          {(isActive || photos.length > 0) && (
            <LesionPhotos photos={photos} onAddPhoto={addLesionPhoto} />
          )}
        </>
      }
    >
      <LesionHistory lesion={lesion} photos={photos} />
      <LesionActions lesion={lesion} />
    </MediaScreen>
  );
}
