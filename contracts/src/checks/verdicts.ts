import { formatCount, formatDate, formatMiles, formatWholePounds } from '../common';
import { NOT_RECORDED, type CheckTone } from './facts';
import { listHistoryFindings, type HistoryFinding } from './historyFindings';
import type { CheckData, CheckResult } from './results';
import { summarizeForecast } from './runningCosts';
import { listSpecGroups } from './specGroups';

/** What a result leads with, wherever it is shown. It holds nothing private. */
export interface Verdict {
  tone: CheckTone;
  /** A few words, with no full stop. */
  headline: string;
  /** One or two sentences. */
  detail: string;
}

const WORN_BATTERY_HEALTH_PERCENT = 80;

function buildMissingVerdict(detail: string): Verdict {
  return { tone: 'neutral', headline: NOT_RECORDED, detail };
}

/** `write-off, theft and finance` */
function formatTopics(findings: HistoryFinding[]): string {
  const topics = findings.map(({ label }) => label.toLowerCase());
  return topics.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

function getHistoryVerdict(result: CheckResult<'history'>): Verdict {
  const findings = listHistoryFindings(result);
  const warnings = findings.filter(({ status }) => status === 'found');
  const gaps = findings.filter(({ status }) => status === 'notRecorded');

  if (warnings.length > 0) {
    const gapSentence = gaps.length > 0 ? ` They gave no answer for ${formatTopics(gaps)}.` : '';
    return {
      tone: warnings.some(({ tone }) => tone === 'error') ? 'error' : 'warning',
      headline: `${formatCount(warnings.length, 'warning')} found`,
      detail: `The registers hold a record of ${formatTopics(warnings)}.${gapSentence}`,
    };
  }
  if (gaps.length > 0) {
    return {
      tone: 'neutral',
      headline: gaps.length === findings.length ? NOT_RECORDED : 'History incomplete',
      detail: `The registers gave no answer for ${formatTopics(gaps)}, so this is not an all-clear.`,
    };
  }
  return {
    tone: 'success',
    headline: 'All clear',
    detail: 'No write-off, theft, outstanding finance or import was found.',
  };
}

export function listServicesNewestFirst({ services }: CheckResult<'service'>) {
  return [...(services ?? [])].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

function getServiceVerdict(result: CheckResult<'service'>): Verdict {
  const services = listServicesNewestFirst(result);
  const [latestService] = services;
  if (!latestService) {
    return buildMissingVerdict(
      'The register holds no services for this car. Many garages only stamp the book.',
    );
  }

  const mileageText = latestService.mileage === null ? '' : `, at ${formatMiles(latestService.mileage)}`;
  return {
    tone: 'info',
    headline: `${formatCount(services.length, 'service')} recorded`,
    detail: `The latest was on ${formatDate(latestService.date)}${mileageText}.`,
  };
}

function getValuationVerdict(result: CheckResult<'valuation'>): Verdict {
  const mileageText = result.mileage === null ? '' : `, at ${formatMiles(result.mileage)}`;
  const prices = [
    { priceGbpPence: result.privateGbpPence, context: 'in a private sale' },
    { priceGbpPence: result.tradeGbpPence, context: 'as a trade-in' },
    { priceGbpPence: result.dealerGbpPence, context: 'on a dealer forecourt' },
  ];
  for (const { priceGbpPence, context } of prices) {
    if (priceGbpPence === null) continue;
    return {
      tone: 'info',
      headline: `Worth about ${formatWholePounds(priceGbpPence)}`,
      detail: `That is its estimated price ${context}${mileageText}.`,
    };
  }
  return buildMissingVerdict('The register holds no value for this car.');
}

function getRunningCostVerdict(result: CheckResult<'runningCost'>): Verdict {
  const forecast = summarizeForecast(result);
  if (!forecast) return buildMissingVerdict('The register holds no running costs for this car.');

  const annualCost = formatWholePounds(forecast.annualGbpPence);
  const total = `That is ${formatWholePounds(forecast.totalGbpPence)} over ${formatCount(forecast.years.length, 'year')}`;
  if (!forecast.isComplete) {
    return {
      tone: 'neutral',
      headline: `At least ${annualCost} a year`,
      detail: `${total}, but some costs are not recorded.`,
    };
  }
  return {
    tone: 'info',
    headline: `About ${annualCost} a year`,
    detail: `${total}, including its loss in value.`,
  };
}

function getEvRangeVerdict(result: CheckResult<'evRange'>): Verdict {
  const winterMiles = result.winterRangeMiles?.mixed ?? null;
  const summerMiles = result.summerRangeMiles?.mixed ?? null;
  if (winterMiles === null || summerMiles === null) {
    return buildMissingVerdict('The register holds no year-round range for this car.');
  }

  const headline = `${winterMiles} to ${formatMiles(summerMiles)}`;
  const detail = 'That is its real electric range on mixed roads, from winter to summer.';
  const healthPercent = result.batteryHealthPercent;
  if (healthPercent !== null && healthPercent < WORN_BATTERY_HEALTH_PERCENT) {
    return {
      tone: 'warning',
      headline,
      detail: `${detail} The battery holds about ${healthPercent}% of what it did new.`,
    };
  }
  return { tone: 'info', headline, detail };
}

function getRecallVerdict({ recalls }: CheckResult<'recall'>): Verdict {
  if (recalls === null) {
    return buildMissingVerdict(
      'The manufacturer gave no answer for this car, so a recall cannot be ruled out.',
    );
  }
  if (recalls.length === 0) {
    return {
      tone: 'success',
      headline: 'No recalls found',
      detail: 'The manufacturer lists no safety recall for this car.',
    };
  }

  const outstandingCount = recalls.filter(({ isFixed }) => !isFixed).length;
  if (outstandingCount > 0) {
    return {
      tone: 'error',
      headline: `${formatCount(outstandingCount, 'recall')} outstanding`,
      detail: 'A franchised dealer will do the repair for free.',
    };
  }
  return {
    tone: 'success',
    headline: 'All recalls fixed',
    detail: `This car has had ${formatCount(recalls.length, 'safety recall')}, and no repair is outstanding.`,
  };
}

function getSpecVerdict(result: CheckResult<'spec'>): Verdict {
  const facts = listSpecGroups(result).flatMap((group) => group.facts);
  const missingCount = facts.filter(({ value }) => value === null).length;
  if (result.trim === null && missingCount === facts.length) {
    return buildMissingVerdict('The manufacturer holds no technical details for this car.');
  }

  const gapSentence = missingCount > 0 ? ` The record lacks ${formatCount(missingCount, 'detail')}.` : '';
  return {
    tone: result.trim === null ? 'neutral' : 'info',
    headline: result.trim ?? 'Trim not recorded',
    detail: `This is the car as it left the factory.${gapSentence}`,
  };
}

export function getCheckVerdict(check: CheckData): Verdict {
  switch (check.code) {
    case 'history':
      return getHistoryVerdict(check.result);
    case 'service':
      return getServiceVerdict(check.result);
    case 'valuation':
      return getValuationVerdict(check.result);
    case 'runningCost':
      return getRunningCostVerdict(check.result);
    case 'evRange':
      return getEvRangeVerdict(check.result);
    case 'recall':
      return getRecallVerdict(check.result);
    case 'spec':
      return getSpecVerdict(check.result);
  }
}
