/** Prefix under which the preview's origin proxies the server. */
export const API_PATH = '/api';

/** The page that ends a sign-in or a payment. The dev server allow-lists it. */
export const CALLBACK_PATH = '/callback.html';
