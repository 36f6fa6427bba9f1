import { useEffect, useEffectEvent } from 'react';

import { useAction } from '../../../appWindow/useAction';
import { useCameraAccess } from '../../../components/photos/useCameraAccess';

/** Prompts for access if needed, since a retake or a reading opens the camera without asking. */
export function useCameraAccessPrompt(): ReturnType<typeof useCameraAccess> {
  const access = useCameraAccess();
  const accessRequest = useAction(access.requestAccess, 'The camera couldn’t be opened');
  const startAccessRequest = useEffectEvent(() => accessRequest.run());
  useEffect(() => {
    if (access.status === 'undetermined') startAccessRequest();
  }, [access.status]);
  return access;
}
