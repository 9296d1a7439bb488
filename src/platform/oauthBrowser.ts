export type OAuthBrowser = object;
