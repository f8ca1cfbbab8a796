import { AppStoreServerAPIClient, Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { AppleConfig, Config, GoogleConfig } from '@/server/config';
import { createAppleVerifier, type AppleClients } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import { APPLICATION_ID, type StoreVerifiers } from './storeVerifier';

/** App Review buys in the sandbox against the production server. The other environments skip signatures. */
const APPLE_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const GOOGLE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

export function createAppleClients(config: AppleConfig): AppleClients[] {
  const rootCertificates = [Buffer.from(config.APPLE_ROOT_CERTIFICATE)];
  // Online checks require the signing certificate to be valid today, which refuses every stored receipt
  // once that certificate expires. The transaction's current state is fetched from Apple in any case.
  const shouldCheckOnline = false;
  return APPLE_ENVIRONMENTS.map((environment) => ({
    verifier: new SignedDataVerifier(
      rootCertificates,
      shouldCheckOnline,
      environment,
      APPLICATION_ID,
      config.APPLE_APP_ID,
    ),
    apiClient: new AppStoreServerAPIClient(
      config.APPLE_PRIVATE_KEY,
      config.APPLE_KEY_ID,
      config.APPLE_ISSUER_ID,
      APPLICATION_ID,
      environment,
    ),
  }));
}

/** The credentials are explicit, so the library never probes a metadata address. */
function createGooglePublisher(config: GoogleConfig): androidpublisher_v3.Androidpublisher {
  return androidpublisher({
    version: 'v3',
    auth: new auth.JWT({
      email: config.GOOGLE_CLIENT_EMAIL,
      key: config.GOOGLE_PRIVATE_KEY,
      scopes: GOOGLE_SCOPE,
    }),
  });
}

export function createStoreVerifiers({ apple, google }: Config): StoreVerifiers {
  return {
    apple: apple && createAppleVerifier(createAppleClients(apple)),
    google: google && createGoogleVerifier(createGooglePublisher(google)),
  };
}
