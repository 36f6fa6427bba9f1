import type { CareSession } from '../../database/schema/careSessions';
import type { CareSteps } from './careRules';

/** "2:04". */
export function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

/** A partial session is named after what was done, never after what was missed. */
export function getSessionTitle(session: CareSession): string {
  if (session.status === 'completed') return 'Care completed';
  if (session.brushed) return 'Brushed';
  if (session.interdental) return 'Cleaned between teeth';
  return session.rinsed ? 'Rinsed' : 'Timed session';
}

/** "Brushed, between teeth · 2:04". A single step is omitted, because it is the title. */
export function getSessionDetails(session: CareSession): string {
  const stepNames = listStepNames(session);
  const stepList = stepNames.join(', ');
  return [
    stepNames.length > 1 && stepList.charAt(0).toUpperCase() + stepList.slice(1),
    formatDuration(session.durationSec),
    session.isManual && 'Added later',
  ]
    .filter(Boolean)
    .join(' · ');
}

function listStepNames({ brushed, interdental, rinsed }: CareSteps): string[] {
  const stepNames: string[] = [];
  if (brushed) stepNames.push('brushed');
  if (interdental) stepNames.push('between teeth');
  if (rinsed) stepNames.push('rinsed');
  return stepNames;
}
