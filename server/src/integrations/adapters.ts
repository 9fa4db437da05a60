import type { Logger } from 'pino';
import type { Config } from '../config';
import type { BillingGateway } from './billing/BillingGateway';
import { createTmForumGateway } from './billing/tmForum';
import type { CallGateway } from './calls/CallGateway';
import { createJanusGateway } from './calls/janus';
import type { DoorController } from './doors/DoorController';
import { createHttpDoorController } from './doors/httpDoorController';
import type { FileStorage } from './files/FileStorage';
import { createLocalDiskStorage } from './files/localDisk';
import { createS3Storage } from './files/s3';
import { createMediaServer } from './media/createMediaServer';
import type { MediaServer } from './media/MediaServer';
import { createHyperswitchGateway } from './payments/hyperswitch';
import type { PaymentGateway } from './payments/PaymentGateway';
import { createKannelGateway } from './sms/kannel';
import type { SmsGateway } from './sms/SmsGateway';

export interface Adapters {
  billingGateway: BillingGateway;
  doorController: DoorController;
  paymentGateway: PaymentGateway;
  smsGateway: SmsGateway;
  /** Null when the operator has none. */
  mediaServer: MediaServer | null;
  callGateway: CallGateway | null;
  fileStorage: FileStorage;
}

export function createAdapters(config: Config, logger: Logger): Adapters {
  return {
    billingGateway: createTmForumGateway(config, {
      defaultCountry: config.OPERATOR_COUNTRY,
      currency: config.OPERATOR_CURRENCY,
      logger,
    }),
    doorController: createHttpDoorController(),
    paymentGateway: createHyperswitchGateway(config),
    smsGateway: createKannelGateway(config),
    callGateway: createJanusGateway(config),
    mediaServer: createMediaServer(config),
    fileStorage: createS3Storage(config) ?? createLocalDiskStorage(config),
  };
}
