import { CHECK_CODES, type CheckCode } from '@tickover/contracts/billing';
import { CHECK_NAMES } from '@tickover/contracts/checks';

import { pressButton, waitForText } from '../../support/actions';
import { buyCheck, openChecksStore } from '../../support/billing';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

const SPARSE_PLATE_TEXT = 'LE13 AFF';
const SPARSE_RECORD = { make: 'NISSAN', model: 'LEAF', year: 2013, fuel: 'ELECTRICITY' };
/** Each of these vehicles can plug in, so all seven checks apply. */
const PLATE_TEXT_BY_PROFILE = { clean: 'EV22 TKO', troubled: 'PH69 EVV', sparse: SPARSE_PLATE_TEXT };

function buildResultScenario(profile: string, plateText: string, code: CheckCode): Scenario {
  return {
    name: `${profile}-${CHECK_NAMES[code].toLowerCase().replaceAll(' ', '-')}`,
    login: 'newUser',
    arrange: async ({ api }) => {
      await api.put(`/dev/register/${SPARSE_PLATE_TEXT}`, SPARSE_RECORD);
      await api.put(`/dev/checks/${plateText}`, { profile });
      await buyCheck(api, await addVehicle(api, plateText), code);
    },
    steps: async ({ page }) => {
      await openChecksStore(page, plateText);
      await pressButton(page, new RegExp(`^${CHECK_NAMES[code]},`));
      await waitForText(page, 'Check again for');
    },
  };
}

export const scenarios: Scenario[] = Object.entries(PLATE_TEXT_BY_PROFILE).flatMap(([profile, plateText]) =>
  CHECK_CODES.map((code) => buildResultScenario(profile, plateText, code)),
);
