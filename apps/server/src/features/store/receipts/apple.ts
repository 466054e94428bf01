import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";
import { isSubscription } from "@step-league/core";
import { receiptRefused, storeDown, type Verifier } from "./sale";
import type { AppleConfig } from "./stores.config";

const statusOf = (error: unknown): VerificationStatus | undefined =>
  error instanceof VerificationException ? error.status : undefined;

/** Apple's library checks the signature and the app. It lets refunded and expired transactions through. */
export function createAppleVerifier({ rootCertificates, bundleId, appId }: AppleConfig): Verifier<"apple"> {
  const checkRevocationOnline = true;
  const verifierFor = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, checkRevocationOnline, environment, bundleId, appId);
  // Never its other two environments, in which it skips the signature.
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  function decode(signed: string): Promise<JWSTransactionDecodedPayload> {
    return production
      .verifyAndDecodeTransaction(signed)
      .catch((error: unknown) => {
        if (statusOf(error) !== VerificationStatus.INVALID_ENVIRONMENT) throw error;
        return sandbox.verifyAndDecodeTransaction(signed);
      })
      .catch((error: unknown) => {
        const status = statusOf(error);
        if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw storeDown("The App Store");
        throw receiptRefused(
          status === VerificationStatus.INVALID_APP_IDENTIFIER
            ? "This receipt is for another app."
            : "This receipt is not signed by the App Store.",
        );
      });
  }

  return async ({ signedTransaction, transactionId, sku }) => {
    const transaction = await decode(signedTransaction);
    if (transaction.transactionId !== transactionId || transaction.productId !== sku) {
      throw receiptRefused("This receipt is for another purchase.");
    }
    return {
      store: "apple",
      transactionId,
      sku,
      quantity: transaction.quantity ?? 1,
      accountId: transaction.appAccountToken?.toLowerCase(),
      isTest: transaction.environment === Environment.SANDBOX,
      expiresAt: isSubscription(sku) ? (transaction.expiresDate ?? 0) : null,
      revoked: transaction.revocationDate !== undefined || transaction.isUpgraded === true,
    };
  };
}
