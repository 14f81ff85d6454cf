import type { AskLink } from '@tickover/contracts/ask';
import { formatCount } from '@tickover/contracts/common';
import { describeFaultCode } from '@tickover/contracts/diagnostics';

import { formatUkDate } from '../../../utils/ukTime';
import { formatList, joinParagraphs, joinSentences, joinWithAnd } from '../answers/wording';
import type { Answer, Intent } from '../intent';

const MAX_EXPLAINED_CODES = 3;
const GARAGE_LINK: AskLink = { target: 'garages', serviceType: 'diagnostics', label: 'Find a garage' };
const DIAGNOSTICS_LINK: AskLink = { target: 'diagnostics', label: 'Open Diagnostics' };

function explainCode(code: string): string {
  const { title, meaning, nextStep } = describeFaultCode(code);
  return joinParagraphs(`${code}: ${title}. ${meaning}`, nextStep);
}

function explainCodes(codes: string[]): string {
  const otherCodes = codes.slice(MAX_EXPLAINED_CODES);
  return joinParagraphs(
    ...codes.slice(0, MAX_EXPLAINED_CODES).map(explainCode),
    otherCodes.length > 0 && formatList('Ask me about the others by code:', otherCodes),
  );
}

function buildScanAnswer(text: string): Answer {
  return { text, fieldsUsed: ['obdSessions'], links: [DIAGNOSTICS_LINK] };
}

export const faultCodesIntent: Intent = {
  name: 'faultCodes',
  keywords: `
    fault code, code, fault, engine light, diagnostics, error, misfire, what wrong, reader`,
  examples: [
    'what does p0301 mean',
    'what does fault code p0420 mean',
    'any fault codes',
    'p0171',
    'are there any faults',
    'what codes came up',
    'what did the last scan find',
    'what did the diagnostics show',
    'why is my engine light on',
    'the engine management light has come on',
    'any stored codes',
    'is p0300 serious',
    'can i drive with p0420',
    'any errors on the obd',
    'what was the last fault code',
    'were the codes cleared',
    'any engine faults',
    'diagnostic results',
    'explain this fault code',
    'is it throwing any codes',
    'what is the warning light for',
    'did the scanner pick up anything',
    'how do i fix p0128',
    'what faults has it logged',
    'eml on',
    'what is causing the check engine light',
    'what does code p0171 mean and is it bad',
    'engine light came on any codes',
    'did the obd thing find anything',
    'what came up on the diagnostic scan',
    'got a u0100 code',
    'what is code p0101',
    'whats wrong with it according to the scan',
    'is p0128 safe to drive with',
    'what faults did the scan find',
    'whats p0171',
    'scanner says p0442',
    'got any codes',
    'what were the results of the last diagnostic',
    'is p0016 expensive',
    'whats p0087 all about',
    'any nasty codes on the last scan',
    'is the ecu showing any faults',
    'eml is on what does the scan say',
    'what is wrong with my car',
    'did the reader find anything',
    'what did the dongle say',
    'what is this code',
    'what does the amber engine light mean',
    'are there any problems showing on diagnostics',
    'did it throw a code',
    'any pending codes',
    'what faults are stored',
    'is that code anything to worry about',
    'when was it last scanned',
    'any xxx fault codes',
    'xxx says p0300',
    'did the diagnostics xxx anything',
    'is p0420 xxx',
    'any faults on the last scan',
    'are there any error codes stored',
    'reader threw up p0401 whats that',
    'any gremlins on the diagnostics',
    'have any fault codes been logged',
    'whats that engine light mean',
    'engine lights on whats wrong',
    'what did the last obd scan show',
    'the engine light is xxx',
    'got p0340 on the reader',
    'what faults were found',
    'why has the engine light come on',
    'whats the latest diagnostic result',
    'has it got any faults logged',
    'any codes come up',
    'orange engine light on dash',
    'did the scan show anything bad',
    'any codes on the last scan',
  ],
  entityNames: ['faultCodes'],
  async composeAnswer(data, { faultCodes }) {
    if (faultCodes) {
      return { text: explainCodes(faultCodes), fieldsUsed: ['faultCodeCatalogue'], links: [GARAGE_LINK] };
    }

    const scan = await data.findLatestFaultCodes();
    if (!scan) {
      return buildScanAnswer(
        'No fault codes have been read from this car yet. Diagnostics reads them through an OBD-II adapter.',
      );
    }

    const scanName = `The last scan, on ${formatUkDate(scan.readAt)},`;
    if (scan.faultCodes.length === 0) {
      const clearedText =
        scan.clearedFaultCodes.length > 0 && `It cleared ${joinWithAnd(scan.clearedFaultCodes)}.`;
      return buildScanAnswer(joinSentences(`${scanName} ended with no fault codes.`, clearedText));
    }
    return {
      text: joinParagraphs(
        `${scanName} found ${formatCount(scan.faultCodes.length, 'fault code')}.`,
        explainCodes(scan.faultCodes),
      ),
      fieldsUsed: ['obdSessions', 'faultCodeCatalogue'],
      links: [GARAGE_LINK, DIAGNOSTICS_LINK],
    };
  },
};
