import { openDatabase } from '../../src/database/openDatabase';
import { createDomainContext, type DomainContext } from '../../src/domain/domainContext';
import { createFakeServices, type FakeServices } from './createFakeServices';

export type FakeContext = FakeServices & DomainContext;

/** A migrated database on fakes. Pass an earlier context as `services` to simulate a relaunch. */
export async function createFakeContext(services?: FakeServices): Promise<FakeContext> {
  const fakeServices = services ?? (await createFakeServices());
  const { database } = await openDatabase(fakeServices.databaseDriver);
  return createDomainContext(fakeServices, database);
}
