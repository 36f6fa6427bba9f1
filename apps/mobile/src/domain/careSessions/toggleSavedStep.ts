import type { CareSession } from '../../database/schema/careSessions';
import type { DomainContext } from '../domainContext';
import type { HealthSharingController } from '../healthSharing/healthSharingController';
import type { CareStep } from './careRules';
import { updateCareSession, type CareSessionChanges } from './careSessionRepository';

/**
 * Corrects a step of the session that was just finished. Unlike a later edit, this is still part
 * of finishing, so checking Brush also queues the health store write.
 */
export function toggleSavedStep(
  context: Pick<DomainContext, 'clock' | 'database' | 'settings'>,
  healthSharing: HealthSharingController,
  session: CareSession,
  step: CareStep,
): CareSession | null {
  const isChecked = !session[step];
  const changes: CareSessionChanges = { [step]: isChecked };
  if (step === 'brushed') {
    const { healthBrushing } = context.settings.getSnapshot();
    changes.isHealthWritePending = isChecked && healthBrushing && !session.healthWritten;
  }
  const updatedSession = updateCareSession(context, session.id, changes);
  if (changes.isHealthWritePending) void healthSharing.writePendingSessions();
  return updatedSession;
}
