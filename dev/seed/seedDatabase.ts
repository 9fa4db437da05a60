import { findOpenContract } from '../../server/src/modules/contracts/queries';
import type { DevContext } from '../DevContext';
import { seedCalls } from './calls';
import { seedCameras } from './cameras';
import { seedComplex } from './complex';
import { createContract } from './contracts';
import { seedHelp } from './help';
import { seedHousehold } from './household';
import { seedImportantMessages } from './importantMessages';
import { seedOffers } from './offers';
import { seedAccess } from './passes';
import { seedRequests } from './requests';
import { seedStaffLogins } from './staff';
import { TEST_LOGINS } from './testLogins';
import { seedTv } from './tv';

/** Creates each test login that the database lacks. */
export async function seedDatabase(devContext: DevContext): Promise<void> {
  for (const login of TEST_LOGINS) {
    if (
      !(await findOpenContract(
        devContext.context.database,
        login.contractNumber,
      ))
    ) {
      await createContract(devContext, login);
    }
  }
  await seedStaffLogins(devContext);
  await seedComplex(devContext);
  await seedRequests(devContext);
  await seedAccess(devContext);
  await seedTv(devContext);
  await seedCameras(devContext);
  await seedCalls(devContext);
  await seedOffers(devContext);
  await seedHelp(devContext);
  await seedImportantMessages(devContext);
  await seedHousehold(devContext);
}
