import { useEffect, useEffectEvent, useState } from 'react';

import { useSharedState } from '../../../appWindow/sharedState';
import { updateDraft } from '../../../domain/photos/draftRepository';
import type { PhotoDraft } from '../../../domain/photos/photo';

interface DraftNotes {
  getNote: (draft: PhotoDraft) => string;
  setNote: (draftId: string, note: string) => void;
  /** Writes every typed note now. Throws when the database cannot be written. */
  storeNotes: () => void;
}

const AUTOSAVE_DELAY_MS = 300;

/** Holds the text being typed, and stores it at each pause instead of at each keystroke. */
export function useDraftNotes(): DraftNotes {
  const context = useSharedState();
  const [notesByDraftId, setNotesByDraftId] = useState<Record<string, string>>({});

  function storeNotes(): void {
    for (const [draftId, note] of Object.entries(notesByDraftId)) {
      updateDraft(context, draftId, { note });
    }
  }

  const autosaveNotes = useEffectEvent(() => {
    try {
      storeNotes();
    } catch {
      // The text stays in the field. Saving or leaving writes it again and shows the failure.
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => autosaveNotes(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [notesByDraftId]);

  return {
    getNote: (draft) => notesByDraftId[draft.id] ?? draft.note,
    setNote: (draftId, note) => setNotesByDraftId((notes) => ({ ...notes, [draftId]: note })),
    storeNotes,
  };
}
