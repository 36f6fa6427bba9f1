import { useEffect, useState } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { isAbortError } from '../../domain/operations/abortError';
import {
  getPairAlignment,
  type AlignmentPair,
  type PairAlignment,
} from '../../domain/photoAlignment/alignmentRepository';
import { analyzePair } from '../../domain/photoAlignment/analyzePair';

export interface PairAlignmentState extends PairAlignment {
  hasAnalysisFailed: boolean;
  retryAnalysis: () => void;
}

/** Analyzes `pair` while the component shows it. `pair` must keep its identity between renders. */
export function usePairAlignment(pair: AlignmentPair): PairAlignmentState {
  const context = useSharedState();
  const alignment = useQuery(getPairAlignment, pair);
  const [failedPair, setFailedPair] = useState<AlignmentPair | null>(null);
  const hasAnalysisFailed = failedPair === pair;

  useEffect(() => {
    if (hasAnalysisFailed) return;
    const controller = new AbortController();
    analyzePair(context, pair, controller.signal).catch((error: unknown) => {
      if (!isAbortError(error)) setFailedPair(pair);
    });
    return () => controller.abort();
  }, [context, pair, hasAnalysisFailed]);

  return { ...alignment, hasAnalysisFailed, retryAnalysis: () => setFailedPair(null) };
}
