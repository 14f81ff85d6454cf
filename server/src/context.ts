import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { Database, Transaction } from './database/connection';
import type { VehicleRow } from './modules/vehicles/tables';
import type { AnswerService } from './services/answerService';
import type { CheckProvider } from './services/checkProvider';
import type { Clock } from './services/clock';
import type { FileStorage } from './services/fileStorage';
import type { Mailer } from './services/mailer';
import type { ReceiptVerifiers } from './services/receiptVerifier';
import type { VehicleRegister } from './services/vehicleRegister';

/** Runs inside the transaction that removes `vehicle`; throwing rolls the removal back. */
export type VehicleRemovedListener = (
  transaction: Transaction,
  vehicle: VehicleRow,
  now: Date,
) => Promise<void>;

/** Returns one feature's part of the account export, keyed by entity name. A large list can be a Readable. */
export type UserDataExporter = (context: ServerContext, userId: string) => Promise<Record<string, unknown>>;

/** What an entry point supplies. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  clock: Clock;
  answerService: AnswerService;
  checkProvider: CheckProvider;
  fileStorage: FileStorage;
  mailer: Mailer;
  receiptVerifiers: ReceiptVerifiers;
  vehicleRegister: VehicleRegister;
}

/** The first parameter of every service function and job. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  vehicleRemovedListeners: VehicleRemovedListener[];
  userDataExporters: UserDataExporter[];
}
