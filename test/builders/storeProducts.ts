import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

type Purchase = PurchaseAndroid & PurchaseIOS;

const PRODUCT = {
  id: 'coach_monthly',
  type: 'subs',
  title: 'Coach',
  description: '',
  currency: 'USD',
} as const;

const MONTHLY_PHASE: PricingPhaseAndroid = {
  billingCycleCount: 0,
  billingPeriod: 'P1M',
  formattedPrice: '$9.99',
  priceAmountMicros: '9990000',
  priceCurrencyCode: 'USD',
  recurrenceMode: 1,
};
const FREE_PHASE = {
  ...MONTHLY_PHASE,
  billingPeriod: 'P1W',
  formattedPrice: 'Free',
  priceAmountMicros: '0',
};
const PHASES_BY_OFFER_TOKEN = { basePlan: [MONTHLY_PHASE], freeWeek: [FREE_PHASE, MONTHLY_PHASE] };

const OFFER: SubscriptionOffer = { id: '', type: 'introductory', displayPrice: 'Free', price: 0 };

export function buildAppleProduct(freeWeekCount = 1): ProductSubscriptionIOS {
  return {
    ...PRODUCT,
    platform: 'ios',
    displayPrice: '$9.99',
    displayNameIOS: 'Coach',
    introductoryPricePaymentModeIOS: 'free-trial',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
    typeIOS: 'auto-renewable-subscription',
    subscriptionGroupIdIOS: 'group',
    subscriptionOffers: [
      { ...OFFER, paymentMode: 'free-trial', period: { unit: 'week', value: freeWeekCount } },
    ],
  };
}

export function buildGoogleProduct(
  offerTokens: (keyof typeof PHASES_BY_OFFER_TOKEN)[],
): ProductSubscriptionAndroid {
  return {
    ...PRODUCT,
    platform: 'android',
    displayPrice: 'Free',
    nameAndroid: 'Coach',
    subscriptionOffers: offerTokens.map((offerToken) => ({
      ...OFFER,
      offerTokenAndroid: offerToken,
      pricingPhasesAndroid: { pricingPhaseList: PHASES_BY_OFFER_TOKEN[offerToken] },
    })),
  };
}

export function buildPurchase(overrides?: Partial<Purchase>): Purchase {
  return {
    id: 'transaction',
    transactionId: 'transaction',
    store: 'unknown',
    productId: 'coach_monthly',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: 0,
    ...overrides,
  };
}
