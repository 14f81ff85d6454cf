import type { CheckCode } from '@tickover/contracts/billing';
import {
  CHECK_NAMES,
  findCurrentFetch,
  findOwnedCheck,
  getCheckVerdict,
  NOT_RECORDED,
  type CheckFact,
  type OwnedCheck,
} from '@tickover/contracts/checks';

import type { VehicleData } from '../../../services/answerService';
import { formatUkDate } from '../../../utils/ukTime';
import type { Answer } from '../intent';
import { formatList, joinParagraphs } from './wording';

async function describeMissingCheck(data: VehicleData, code: CheckCode): Promise<string> {
  const name = CHECK_NAMES[code];
  const purchases = (await data.listCheckPurchases()).filter(({ state }) => state !== 'refunded');
  const fetchState = findCurrentFetch(purchases, code)?.state;
  if (fetchState === 'fetching') return `Your ${name} check is still being fetched. Ask again in a moment.`;
  if (fetchState === 'failed') return `Your ${name} check could not be fetched, so I have no result to read.`;
  return `You haven't bought the ${name} check for this car, so I have no result to read.`;
}

/** The check's verdict and facts when it is owned; otherwise only its name. */
export async function composeCheckAnswer<Code extends CheckCode>(
  data: VehicleData,
  code: Code,
  listFacts: (check: Extract<OwnedCheck, { code: Code }>) => CheckFact[],
): Promise<Answer> {
  const links: Answer['links'] = [{ target: 'check', code, label: `See the ${CHECK_NAMES[code]} check` }];
  const check = findOwnedCheck(await data.listOwnedChecks(), code);
  if (!check) return { text: await describeMissingCheck(data, code), fieldsUsed: ['checkPurchases'], links };

  const { headline, detail } = getCheckVerdict(check);
  const facts = listFacts(check).map(({ label, value }) => `${label}: ${value ?? NOT_RECORDED}`);
  return {
    text: joinParagraphs(
      formatList(`${CHECK_NAMES[code]}: ${headline}. ${detail}`, facts),
      `Checked on ${formatUkDate(check.fetchedAt)}.`,
    ),
    fieldsUsed: [`${code}Check`],
    links,
  };
}
