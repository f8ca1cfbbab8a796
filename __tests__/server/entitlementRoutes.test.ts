import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { AppStoreServerAPIClient, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { addYears } from 'date-fns/addYears';
import { createAppleSigner, startStoreMock } from '@/__tests__/support/storeMocks';
import { startTestServer } from '@/__tests__/support/testServer';
import appConfig from '@/app.json';
import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import { createAppleVerifier } from '@/server/stores/appleVerifier';
import { createAppleClients, createStoreVerifiers } from '@/server/stores/createStoreVerifiers';
import { createGoogleVerifier } from '@/server/stores/googleVerifier';

async function verifyThroughServer(verifiers, store, receipt) {
  const { api } = await startTestServer({ verifiers });
  return api.verifyReceipt({ store, receipt });
}

it.each(['apple', 'google'])('returns retry when %s is not configured', async (store) => {
  const verifiers = createStoreVerifiers({ apple: null, google: null });

  expect(await verifyThroughServer(verifiers, store, 'receipt')).toBe('retry');
});

describe('Apple', () => {
  const bundleId = appConfig.expo.ios.bundleIdentifier;
  const signer = createAppleSigner();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });

  function createReceipt(fields = {}, { signTransaction } = signer) {
    const transaction = {
      transactionId: '1001',
      productId: PREMIUM_PRODUCT_ID,
      bundleId,
      environment: 'Production',
    };
    return signTransaction({ ...transaction, signedDate: Date.now(), ...fields });
  }

  /** Verifies `receipt` while the App Store mock answers with `status` and `currentReceipt`. */
  async function verifyReceipt(receipt, { currentReceipt = receipt, status = 200 } = {}) {
    const { url } = await startStoreMock(status, { signedTransactionInfo: currentReceipt });
    class LoopbackApiClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, _query, method, body, headers) {
        return fetch(url + path, { method, body, headers });
      }
    }
    const clients = ['Production', 'Sandbox'].map((environment) => ({
      verifier: new SignedDataVerifier([signer.rootCertificate], false, environment, bundleId, 1),
      apiClient: new LoopbackApiClient(apiKey, 'key-id', 'issuer-id', bundleId, environment),
    }));
    return verifyThroughServer({ apple: createAppleVerifier(clients) }, 'apple', receipt);
  }

  it.each(['Production', 'Sandbox'])('grants a %s purchase', async (environment) => {
    expect(await verifyReceipt(createReceipt({ environment }))).toBe('granted');
  });

  it.each([
    ['a refunded purchase', createReceipt({ revocationDate: 1_798_761_600_000 })],
    ['another product', createReceipt({ productId: 'another.product' })],
    ['another app', createReceipt({ bundleId: 'another.app' })],
    ['the LocalTesting environment', createReceipt({ environment: 'LocalTesting' })],
    ['another certificate chain', createReceipt({}, createAppleSigner())],
    ['malformed text', 'not a receipt'],
  ])('rejects %s', async (_description, receipt) => {
    expect(await verifyReceipt(receipt)).toBe('refused');
  });

  it('rejects a purchase that was refunded after its receipt was signed', async () => {
    const currentReceipt = createReceipt({ revocationDate: 1_798_761_600_000 });

    expect(await verifyReceipt(createReceipt(), { currentReceipt })).toBe('refused');
  });

  it('accepts a receipt whose signing certificate has since expired', async () => {
    const receipt = createReceipt();
    const [{ verifier }] = createAppleClients({
      APPLE_APP_ID: 1,
      APPLE_ISSUER_ID: 'issuer-id',
      APPLE_KEY_ID: 'key-id',
      APPLE_PRIVATE_KEY: apiKey,
      APPLE_ROOT_CERTIFICATE: new X509Certificate(signer.rootCertificate).toString(),
    });
    jest.useFakeTimers({ now: addYears(new Date(), 3) });

    const decoding = verifier.verifyAndDecodeTransaction(receipt).finally(() => jest.useRealTimers());

    await expect(decoding).resolves.toMatchObject({ productId: PREMIUM_PRODUCT_ID });
  });

  it.each([401, 500])('returns retry when the App Store returns %i', async (status) => {
    expect(await verifyReceipt(createReceipt(), { status })).toBe('retry');
  });
});

describe('Google', () => {
  async function createVerifier(status, body = {}) {
    const { url, requestUrls } = await startStoreMock(status, body);
    const authClient = new auth.OAuth2();
    authClient.setCredentials({ access_token: 'test-access-token' });
    const publisher = androidpublisher({
      version: 'v3',
      auth: authClient,
      rootUrl: url,
      noProxy: ['127.0.0.1'],
      fetchImplementation: fetch,
    });
    return { google: createGoogleVerifier(publisher), requestUrls };
  }

  it.each([
    ['PURCHASED', PREMIUM_PRODUCT_ID, 'granted'],
    ['PENDING', PREMIUM_PRODUCT_ID, 'pending'],
    ['CANCELLED', PREMIUM_PRODUCT_ID, 'refused'],
    ['PURCHASED', 'another.product', 'refused'],
    ['PURCHASE_STATE_UNSPECIFIED', PREMIUM_PRODUCT_ID, 'retry'],
  ])('returns the state %s of %s with %s', async (purchaseState, productId, expectedStatus) => {
    const { google } = await createVerifier(200, {
      purchaseStateContext: { purchaseState },
      productLineItem: [{ productId }],
    });

    expect(await verifyThroughServer({ google }, 'google', 'token')).toBe(expectedStatus);
  });

  it.each([0, undefined])(
    'rejects a purchase whose refundable quantity is %s',
    async (refundableQuantity) => {
      const { google } = await createVerifier(200, {
        purchaseStateContext: { purchaseState: 'PURCHASED' },
        productLineItem: [
          { productId: PREMIUM_PRODUCT_ID, productOfferDetails: { quantity: 1, refundableQuantity } },
        ],
      });

      expect(await google('token')).toBe('refused');
    },
  );

  it.each([
    [400, 'refused'],
    [403, 'retry'],
    [503, 'retry'],
  ])('returns HTTP %i from Google Play with %s', async (status, expectedStatus) => {
    const { google } = await createVerifier(status);

    expect(await verifyThroughServer({ google }, 'google', 'token')).toBe(expectedStatus);
  });

  it('sends the token as one path segment under the package name', async () => {
    const { google, requestUrls } = await createVerifier(400);

    await google('a/b?c');

    expect(requestUrls).toEqual([
      `/androidpublisher/v3/applications/${appConfig.expo.android.package}/purchases/productsv2/tokens/a%2Fb%3Fc`,
    ]);
  });
});

it('returns retry when a store does not answer', async () => {
  expect(await verifyThroughServer({ apple: () => new Promise(() => {}) }, 'apple', 'receipt')).toBe('retry');
}, 15_000);
