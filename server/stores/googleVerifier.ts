import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import { APPLICATION_ID, type StoreVerifier } from './storeVerifier';

const REQUEST_TIMEOUT_MS = 8000;
/** An invalid or expired token. A 401, 403 or 404 can mean a misconfigured server, which must not lock a buyer out. */
const INVALID_TOKEN_STATUSES = [400, 410];

export function createGoogleVerifier(publisher: androidpublisher_v3.Androidpublisher): StoreVerifier {
  return async (token) => {
    const { status, data: purchase } = await publisher.purchases.productsv2.getproductpurchasev2(
      { packageName: APPLICATION_ID, token },
      {
        timeout: REQUEST_TIMEOUT_MS,
        retry: false,
        validateStatus: (httpStatus) => httpStatus === 200 || INVALID_TOKEN_STATUSES.includes(httpStatus),
      },
    );
    if (INVALID_TOKEN_STATUSES.includes(status)) return 'refused';
    const lineItem = purchase.productLineItem?.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    // A refund leaves a refundable quantity of 0, and Google's JSON omits a number that is 0.
    const isRefunded = lineItem?.productOfferDetails && !lineItem.productOfferDetails.refundableQuantity;
    switch (purchase.purchaseStateContext?.purchaseState) {
      case 'PURCHASED':
        return lineItem && !isRefunded ? 'granted' : 'refused';
      case 'PENDING':
        return lineItem ? 'pending' : 'refused';
      case 'CANCELLED':
        return 'refused';
      default:
        throw new Error('Google Play returned an unknown purchaseState.');
    }
  };
}
