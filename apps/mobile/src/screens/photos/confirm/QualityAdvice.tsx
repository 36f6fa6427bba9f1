import { useEffect, useState, type ReactElement } from 'react';

import { useSharedState } from '../../../appWindow/sharedState';
import { assessPhotoQuality } from '../../../domain/photoQuality/assessPhotoQuality';
import type { PhotoQualityProblem } from '../../../domain/photoQuality/findQualityProblem';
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
export function QualityAdvice({ localUri }: { localUri: string }): ReactElement | null {
  const context = useSharedState();
  const [problemsByUri, setProblemsByUri] = useState<Record<string, PhotoQualityProblem | null>>(
    {},
  );
  const problem = problemsByUri[localUri];
  const isAssessed = problem !== undefined;

  useEffect(() => {
    if (isAssessed) return;
    void assessPhotoQuality(context, context.documentFiles.getUri(localUri))
      // A photo that cannot be assessed gets no advice, and can still be saved.
      .catch(() => null)
      .then((result) => setProblemsByUri((problems) => ({ ...problems, [localUri]: result })));
  }, [context, localUri, isAssessed]);

  return problem ? <Banner tone="warning" {...ADVICE[problem]} /> : null;
}
