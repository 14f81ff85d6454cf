import type { User } from '@tickover/contracts/account';
import type { AskReply } from '@tickover/contracts/ask';
import type { Booking } from '@tickover/contracts/bookings';
import type { CheckPurchase, OwnedCheck } from '@tickover/contracts/checks';
import type { IsoDate } from '@tickover/contracts/common';
import type { CategoryCost, CostPeriod, CostSummary } from '@tickover/contracts/costs';
import type { EconomySummary } from '@tickover/contracts/fuel';
import type {
  FuelCategory,
  RecordCategory,
  RecordOverview,
  VehicleRecord,
  WorkItem,
} from '@tickover/contracts/records';
import type { Reminder } from '@tickover/contracts/reminders';
import type { ScheduleItem } from '@tickover/contracts/schedule';
import type { MileageReading, MotTest, Vehicle } from '@tickover/contracts/vehicles';

/** One vehicle's data. Collections load on demand, so that a reply reads only what it needs. */
export interface VehicleData {
  vehicle: Vehicle;
  today: IsoDate;
  /** Newest first. */
  listMotTests(): Promise<MotTest[]>;
  listFixedAdvisories(): Promise<RecordOverview['fixedAdvisories']>;
  findNewestRecord(condition: {
    category?: RecordCategory;
    workItem?: WorkItem;
    /** Defaults to today. */
    maxDate?: IsoDate;
  }): Promise<VehicleRecord | undefined>;
  findNewestReading(maxDate: IsoDate): Promise<MileageReading | undefined>;
  listScheduleBaselines(): Promise<Pick<ScheduleItem, 'task' | 'baselineDate' | 'baselineMileage'>[]>;
  /** Highest total first. */
  sumCostsByCategory(period: CostPeriod): Promise<CategoryCost[]>;
  loadCostSummary(period: CostPeriod): Promise<CostSummary>;
  /** Covers the newest entries of `period`; `entryCount` says how many. */
  loadRecentEconomy(category: FuelCategory, period: CostPeriod): Promise<EconomySummary>;
  listOwnedChecks(): Promise<OwnedCheck[]>;
  listCheckPurchases(): Promise<CheckPurchase[]>;
  findLatestFaultCodes(): Promise<{ readAt: Date; faultCodes: string[]; clearedFaultCodes: string[] } | null>;
  /** Earliest first; the same for reminders. */
  listUpcomingBookings(): Promise<Booking[]>;
  listScheduledReminders(): Promise<Reminder[]>;
  getReminderSettings(): Promise<Pick<User, 'notificationsEnabled' | 'emailRemindersEnabled'>>;
}

export interface Question {
  text: string;
  /** The thread's most recent questions, newest first, which give a follow-up its subject. */
  earlierTexts: string[];
}

export interface AnswerService {
  answerQuestion(question: Question, data: VehicleData): Promise<AskReply>;
}
