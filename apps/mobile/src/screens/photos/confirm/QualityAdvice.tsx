import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useSharedState } from '../../../appWindow/sharedState';
import { assessPhotoQuality } from '../../../domain/photoQuality/assessPhotoQuality';
import type { PhotoQualityProblem } from '../../../domain/photoQuality/findQualityProblem';
import type { PhotoDraft } from '../../../domain/photos/photo';
import { Banner } from '../../../ui/Banner';

const ADVICE: Record<PhotoQualityProblem, { title: string; message: string }> = {
  blurry: {
    title: 'This photo looks blurry',
    message: 'Hold still and move a little farther away. You can also save it as it is.',
  },
  tooDark: {
    title: 'This photo looks dark',
    message: 'Face a window or turn on the flash. You can also save it as it is.',
  },
  tooBright: {
    title: 'This photo looks very bright',
    message: 'Turn off the flash or step back from the light. You can also save it as it is.',
  },
};

/** Advice on blur and exposure. It says nothing about a usable photo, and never blocks saving. */
export function QualityAdvice({ draft }: { draft: PhotoDraft }): ReactElement | null {
  const context = useSharedState();
  const [problemsByKey, setProblemsByKey] = useState<Record<string, PhotoQualityProblem | null>>(
    {},
  );
  const imageKey = JSON.stringify([draft.localUri, draft.crop]);
  const problem = problemsByKey[imageKey];
  const isAssessed = problem !== undefined;

  // A photo that cannot be assessed gets no advice, and can still be saved.
  const assessImage = useEffectEvent(() => assessPhotoQuality(context, draft).catch(() => null));
  useEffect(() => {
    if (isAssessed) return;
    void assessImage().then((result) =>
      setProblemsByKey((problems) => ({ ...problems, [imageKey]: result })),
    );
  }, [imageKey, isAssessed]);

  return problem ? <Banner tone="warning" {...ADVICE[problem]} /> : null;
}
