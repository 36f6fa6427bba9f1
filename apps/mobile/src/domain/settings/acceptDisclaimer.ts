import type { DomainContext } from '../domainContext';

export function acceptDisclaimer({
  settings,
  clock,
}: Pick<DomainContext, 'settings' | 'clock'>): void {
  settings.update({ disclaimerAcceptedAt: clock.getCurrentTime().toISOString() });
}
