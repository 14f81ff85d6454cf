import type { CheckCode } from '@tickover/contracts/billing';
import { CHECK_NAMES, getCheckVerdict, type OwnedCheck, type Verdict } from '@tickover/contracts/checks';
import { formatRegistration } from '@tickover/contracts/vehicles';

import { formatUkDate } from '../../../utils/ukTime';
import type { PassportSource } from '../loadSource';
import { buildEvRangeSection, buildRunningCostSection, buildValuationSection } from './estimateSections';
import type { Section, SectionContent } from './model';
import {
  buildHistorySection,
  buildRecallSection,
  buildServiceSection,
  buildSpecSection,
} from './registerSections';

const UNFETCHED_VERDICT: Verdict = {
  tone: 'neutral',
  headline: 'Not available yet',
  detail: 'We haven’t been able to fetch this check. The seller can run it again for free.',
};

function buildResultContent(check: OwnedCheck): SectionContent {
  switch (check.code) {
    case 'history':
      return buildHistorySection(check.result);
    case 'service':
      return buildServiceSection(check.result);
    case 'valuation':
      return buildValuationSection(check.result);
    case 'runningCost':
      return buildRunningCostSection(check.result);
    case 'evRange':
      return buildEvRangeSection(check.result);
    case 'recall':
      return buildRecallSection(check.result);
    case 'spec':
      return buildSpecSection(check.result);
  }
}

export function buildCheckSection({ vehicle, checks }: PassportSource, code: CheckCode): Section {
  const title = CHECK_NAMES[code];
  const check = checks.find((candidate) => candidate.code === code);
  if (!check) return { id: code, title, source: 'Not checked', verdict: UNFETCHED_VERDICT };

  const registrationText =
    check.registration === vehicle.registration ? '' : ` as ${formatRegistration(check.registration)}`;
  const source = `Checked ${formatUkDate(check.fetchedAt)}${registrationText}`;
  return { id: code, title, source, verdict: getCheckVerdict(check), ...buildResultContent(check) };
}
