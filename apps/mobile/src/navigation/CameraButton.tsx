import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { useSharedState } from '../appWindow/sharedState';
import { getLatestPhoto } from '../domain/photos/photoRepository';
import { IconButton } from '../ui/IconButton';

/** Opens the camera on the latest photo's view, so that the new photo pairs with it. */
export function CameraButton(): ReactElement {
  const navigation = useNavigation();
  const { database } = useSharedState();

  function openCamera(): void {
    // The camera closes onto You, which shows the new pair or the unsaved draft.
    navigation.navigate('Tabs', { screen: 'You' });
    navigation.navigate('Camera', { photoView: getLatestPhoto(database)?.photoView });
  }

  return <IconButton icon={Camera} label="Open camera" variant="primary" onPress={openCamera} />;
}
