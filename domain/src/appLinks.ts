export const OAUTH_CLIENT_ID = 'domivo-app';
export const OAUTH_REDIRECT_URI = 'app.domivo.subscriber://auth/callback';

/**
 * Prefix of the app's deep links. It differs from the scheme of
 * OAUTH_REDIRECT_URI, all of which AppAuth claims on Android.
 */
export const APP_LINK_PREFIX = 'domivo://';

/** Opened after the payment page, with a `paymentId` query parameter. */
export const PAYMENT_RETURN_URI = `${APP_LINK_PREFIX}payment-result`;
