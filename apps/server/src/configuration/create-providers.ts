import { createAppleIdentityProvider } from '../auth/apple-identity-provider';
import { createSmtpMailer } from '../auth/mailer';
import type { Providers } from '../server-dependencies';
import { createAppleStoreVerifier } from '../subscriptions/apple-store-verifier';
import { createGoogleStoreVerifier } from '../subscriptions/google-store-verifier';
import type { ProductionConfiguration } from './production-configuration';

export function createProviders(configuration: ProductionConfiguration, fetch: typeof globalThis.fetch): Providers {
  const { apple, google } = configuration;
  return {
    mailer: createSmtpMailer({ smtpUrl: configuration.SMTP_URL, senderAddress: configuration.MAIL_FROM }),
    appleIdentityProvider:
      apple &&
      createAppleIdentityProvider({
        bundleId: apple.APPLE_BUNDLE_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY_FILE,
        fetch,
      }),
    storeVerifiers: {
      apple:
        apple &&
        createAppleStoreVerifier({
          bundleId: apple.APPLE_BUNDLE_ID,
          appAppleId: apple.APPLE_APP_ID,
          rootCertificates: apple.APPLE_ROOT_CERTIFICATE_FILES,
          enableOnlineChecks: true,
        }),
      google:
        google &&
        createGoogleStoreVerifier({
          packageName: google.GOOGLE_PACKAGE_NAME,
          serviceAccount: {
            email: google.GOOGLE_SERVICE_ACCOUNT_KEY_FILE.client_email,
            key: google.GOOGLE_SERVICE_ACCOUNT_KEY_FILE.private_key,
          },
          pushAudience: google.GOOGLE_PUSH_AUDIENCE,
          pushServiceAccountEmail: google.GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL,
          fetch,
        }),
    },
  };
}
