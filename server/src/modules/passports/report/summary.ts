import {
  findOwnedCheck,
  getCheckVerdict,
  listHistoryFindings,
  NOT_RECORDED,
  type OwnedCheck,
  type Verdict,
} from '@tickover/contracts/checks';
import { formatCount, formatDate } from '@tickover/contracts/common';
import type { Finding, PassportSummary } from '@tickover/contracts/passports';
import { formatRegistration, getMotReadings } from '@tickover/contracts/vehicles';

import { formatUkDate, toUkDate } from '../../../utils/ukTime';
import type { PassportSource } from '../loadSource';
import { describeMotStatus, describeTaxStatus } from './deadlines';
import { getMileageVerdict } from './motSections';

const UNKNOWN_HISTORY = { writeOffs: null, thefts: null, financeAgreements: null, imports: null };

function listCheckFindings(checks: OwnedCheck[]): Finding[] {
  const historyFindings = listHistoryFindings(findOwnedCheck(checks, 'history')?.result ?? UNKNOWN_HISTORY);
  const recallCheck = findOwnedCheck(checks, 'recall');
  const recallVerdict = recallCheck && getCheckVerdict(recallCheck);
  return [
    ...historyFindings.map(({ label, tone, summary }) => ({ label, tone, value: summary })),
    {
      label: 'Recalls',
      tone: recallVerdict?.tone ?? 'neutral',
      value: recallVerdict?.headline ?? NOT_RECORDED,
    },
  ];
}

/** A gap is never reported as an all-clear. */
function getOverallResult(findings: Finding[]): Omit<Verdict, 'detail'> {
  const problems = findings.filter(({ tone }) => tone === 'error' || tone === 'warning');
  if (problems.length > 0) {
    return {
      tone: problems.some(({ tone }) => tone === 'error') ? 'error' : 'warning',
      headline: `${formatCount(problems.length, 'thing')} to look into`,
    };
  }

  const gapCount = findings.filter(({ tone }) => tone === 'neutral').length;
  if (gapCount === 0) return { tone: 'success', headline: 'No problems found' };
  return { tone: 'neutral', headline: `${findings.length - gapCount} clear, ${gapCount} not confirmed` };
}

export function buildSummary({ vehicle, checks, motTests }: PassportSource): PassportSummary {
  const syncDate = toUkDate(vehicle.lastSyncedAt);
  const mileageVerdict = getMileageVerdict(getMotReadings(motTests));
  const findings: Finding[] = [
    ...listCheckFindings(checks),
    { label: 'Mileage', tone: mileageVerdict.tone, value: mileageVerdict.headline },
    { label: 'MOT', ...describeMotStatus(vehicle, syncDate) },
    { label: 'Tax', ...describeTaxStatus(vehicle, syncDate) },
  ];
  const historyCheck = checks.find(({ code }) => code === 'history');
  if (vehicle.hasRegisterMismatch) {
    findings.push({ label: 'Registration', tone: 'warning', value: 'May have changed' });
  }
  // The register cannot distinguish a plate transfer from another vehicle of the same model and month.
  if (historyCheck && historyCheck.registration !== vehicle.registration) {
    findings.push({
      label: 'History checked as',
      tone: 'neutral',
      value: formatRegistration(historyCheck.registration),
    });
  }

  const historyDate = historyCheck ? `checked ${formatUkDate(historyCheck.fetchedAt)}` : 'not checked';
  const detail = `History ${historyDate}.\nMOT and tax as of ${formatDate(syncDate)}.`;
  return { verdict: { ...getOverallResult(findings), detail }, findings };
}
