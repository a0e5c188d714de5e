import type { PaidTier } from '@workout-meal-log/domain/api';
import { FREE_TRIAL_DAYS, PRODUCT_IDS } from '@workout-meal-log/domain/subscriptions';
import { invariant } from 'es-toolkit';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';

import type { Offer } from '../../services/PurchaseServices';

const ISO_WEEK_DURATIONS = ['P1W', 'P7D'];

interface ProductOffer extends Offer {
  /** Google Play needs it to start the purchase. */
  offerToken?: string;
}

function isAppleFreeWeek({ type, paymentMode, period }: SubscriptionOffer): boolean {
  if (type !== 'introductory' || paymentMode !== 'free-trial') return false;
  if (period?.unit === 'day') return period.value === FREE_TRIAL_DAYS;
  return period?.unit === 'week' && period.value === 1;
}

async function readAppleOffer(product: ProductSubscriptionIOS): Promise<ProductOffer> {
  const { displayPrice, subscriptionGroupIdIOS: groupId, subscriptionOffers } = product;
  if (!groupId || !subscriptionOffers?.some(isAppleFreeWeek)) {
    return { displayPrice, hasFreeWeek: false };
  }
  return { displayPrice, hasFreeWeek: await isEligibleForIntroOfferIOS(groupId) };
}

function listPhases(offer: SubscriptionOffer): PricingPhaseAndroid[] {
  return offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function isGoogleFreeWeek({ priceAmountMicros, billingPeriod }: PricingPhaseAndroid): boolean {
  return priceAmountMicros === '0' && ISO_WEEK_DURATIONS.includes(billingPeriod);
}

/** Google Play lists only the offers for which the user is eligible. */
function readGoogleOffer({ id, subscriptionOffers }: ProductSubscriptionAndroid): ProductOffer {
  const freeWeekOffer = subscriptionOffers.find((offer) =>
    listPhases(offer).some(isGoogleFreeWeek),
  );
  const basePlan = subscriptionOffers.find((offer) => listPhases(offer).length === 1);
  const offer = freeWeekOffer ?? basePlan;
  const recurringPhase = offer && listPhases(offer).at(-1);
  invariant(recurringPhase && offer.offerTokenAndroid, `The product ${id} has no base plan`);
  return {
    displayPrice: recurringPhase.formattedPrice,
    hasFreeWeek: freeWeekOffer !== undefined,
    offerToken: offer.offerTokenAndroid,
  };
}

export async function fetchProductOffer(tier: PaidTier): Promise<ProductOffer> {
  const products = await fetchProducts({ skus: [PRODUCT_IDS[tier]], type: 'subs' });
  const product = products?.[0];
  invariant(product?.type === 'subs', `The store has no subscription ${PRODUCT_IDS[tier]}`);
  return product.platform === 'ios' ? readAppleOffer(product) : readGoogleOffer(product);
}
