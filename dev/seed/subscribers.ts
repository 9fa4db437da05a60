import { randomBytes, randomInt } from 'node:crypto';
import { amountSchema, SERVICE_KINDS, type TokenPair } from '@domivo/domain';
import { z } from 'zod';
import { configSchema } from '../../server/src/config';
import { createSession } from '../../server/src/modules/sessions/service';
import type { DevContext } from '../DevContext';
import { createCamera } from './cameras';
import { createContract, type CreatedContract } from './contracts';
import { seedDoors } from './doors';
import { seedTariffCatalogue } from './tariffCatalogue';

export const subscriberOptionsSchema = z.object({
  balance: amountSchema.default(0),
  timeZone: configSchema.shape.OPERATOR_TIME_ZONE.optional(),
  isBuildingConnected: z.boolean().default(true),
  historyMonthCount: z.int().min(0).max(60).default(0),
  /** Another subscriber's phone gives that user a further contract. */
  phone: z.e164().optional(),
  /** With false, the phone's user has yet to link the contract. */
  isLinked: z.boolean().default(true),
  /** With false, the contract has no camera and so can move to another flat. */
  isCameraAssigned: z.boolean().default(true),
});

export interface Subscriber extends CreatedContract, TokenPair {
  contractNumber: string;
  password: string;
  phone: string;
  /** A camera that the household has not yet added. */
  cameraSerial: string;
}

/** Creates a contract in a complex of its own, and signs in its phone's user. */
export async function createSubscriber(
  devContext: DevContext,
  options: z.output<typeof subscriberOptionsSchema>,
): Promise<Subscriber> {
  const { database, config } = devContext.context;
  const credentials = {
    contractNumber: `0${randomInt(10_000_000, 100_000_000)}`,
    password: randomBytes(9).toString('base64url'),
    phone: options.phone ?? `+791${randomInt(10_000_000, 100_000_000)}`,
  };
  const contract = await createContract(devContext, {
    ...options,
    ...credentials,
    holderName: 'Maria Volkova',
    balanceMinorUnits: options.balance,
    serviceKinds: SERVICE_KINDS,
    flat: {
      complexName: `Garden Quarter ${credentials.contractNumber}`,
      buildingAddress: `${randomInt(1, 100)} Sadovaya Street`,
      entranceName: '1',
      flatNumber: '12',
      timeZone: options.timeZone,
      isBuildingConnected: options.isBuildingConnected,
    },
  });
  await seedDoors(devContext, contract.contractId);
  const cameraSerial = await createCamera(
    devContext,
    options.isCameraAssigned ? { contractId: contract.contractId } : null,
  );
  await seedTariffCatalogue(database);
  const { tokens } = await createSession(
    database,
    config.SECRET_KEY,
    contract.userId,
  );
  return { ...contract, ...credentials, ...tokens, cameraSerial };
}
