import { comparePlans, findPaidPlan } from '@tickover/contracts/billing';

import { getPlayModule, type PlayProductType, type PlayPurchase } from '../../../../modules/store-billing';
import type { Billing, PurchaseOutcome, StorePurchase } from '../billing';

// Constants of the Play Billing Library.
const RESPONSE_CODES = { ok: 0, userCanceled: 1, billingUnavailable: 3, itemAlreadyOwned: 7 };
const REPLACEMENT_MODES = { chargeProratedPrice: 2, deferred: 6 };
const PURCHASED_STATE = 1;
const PRODUCT_TYPES: PlayProductType[] = ['inapp', 'subs'];

let pendingConnection: Promise<void> | undefined;

/** Concurrent callers share one connection attempt, because Play refuses a second. */
async function connectToPlay() {
  const playModule = getPlayModule();
  pendingConnection ??= playModule.startConnection().finally(() => (pendingConnection = undefined));
  await pendingConnection;
  return playModule;
}

function getProductType(productId: string): PlayProductType {
  return findPaidPlan(productId) ? 'subs' : 'inapp';
}

/** An upgrade starts at once and a downgrade at the next renewal, as on the App Store. */
function getReplacementMode(oldProductId: string, newProductId: string): number {
  const isUpgrade =
    comparePlans(findPaidPlan(newProductId) ?? 'free', findPaidPlan(oldProductId) ?? 'free') > 0;
  return isUpgrade ? REPLACEMENT_MODES.chargeProratedPrice : REPLACEMENT_MODES.deferred;
}

function isPaid(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PURCHASED_STATE;
}

function toStorePurchase({ productId, purchaseToken }: PlayPurchase): StorePurchase {
  return {
    receipt: { store: 'googlePlay', productId, token: purchaseToken },
    // The server acknowledges every purchase. Consuming a one-time product lets it be bought again.
    async finishTransaction() {
      if (getProductType(productId) === 'subs') return;
      const play = await connectToPlay();
      await play.consumePurchase(purchaseToken);
    },
  };
}

function toPurchaseOutcome(responseCode: number, purchases: PlayPurchase[]): PurchaseOutcome {
  const paidPurchase = purchases.find(isPaid);
  switch (responseCode) {
    case RESPONSE_CODES.ok:
      return paidPurchase
        ? { status: 'purchased', purchase: toStorePurchase(paidPurchase) }
        : { status: 'pending' };
    // An earlier payment for the product has not completed.
    case RESPONSE_CODES.itemAlreadyOwned:
      return { status: 'pending' };
    case RESPONSE_CODES.userCanceled:
      return { status: 'cancelled' };
    case RESPONSE_CODES.billingUnavailable:
      return { status: 'refused' };
    default:
      throw new Error(`Play billing flow failed: responseCode=${responseCode}`);
  }
}

async function getCurrentEntitlements(): Promise<StorePurchase[]> {
  const play = await connectToPlay();
  const purchases = await Promise.all(PRODUCT_TYPES.map((productType) => play.queryPurchases(productType)));
  return purchases.flat().filter(isPaid).map(toStorePurchase);
}

export const googlePlayBilling: Billing = {
  store: 'googlePlay',
  getCurrentEntitlements,
  // Play has no separate restore call.
  restorePurchases: getCurrentEntitlements,
  addPurchaseListener: (listener) => getPlayModule().addListener('onPurchasesUpdated', listener),

  async listProducts(productIds) {
    const play = await connectToPlay();
    // One query takes one or more products of a single type.
    const products = await Promise.all(
      PRODUCT_TYPES.map(async (productType) => {
        const idsOfType = productIds.filter((productId) => getProductType(productId) === productType);
        return idsOfType.length > 0 ? play.queryProducts(idsOfType, productType) : [];
      }),
    );
    return products.flat();
  },

  async purchaseProduct({ productId, userId, referenceId, replacedReceipt }) {
    const play = await connectToPlay();
    // Play refuses a plan change whose identifiers differ from the old purchase's, as they would after a restore.
    const options = replacedReceipt
      ? {
          oldPurchaseToken: replacedReceipt.token,
          replacementMode: getReplacementMode(replacedReceipt.productId, productId),
        }
      : { obfuscatedAccountId: userId, obfuscatedProfileId: referenceId };
    const { responseCode, purchases } = await play.launchBillingFlow({
      productId,
      productType: getProductType(productId),
      ...options,
    });
    // Play reports another product's approved payment in the same way, and a downgrade under the old plan's ID.
    const expectedProductIds = [productId, replacedReceipt?.productId];
    const matchingPurchases = purchases.filter((purchase) => expectedProductIds.includes(purchase.productId));
    return toPurchaseOutcome(responseCode, matchingPurchases);
  },
};
