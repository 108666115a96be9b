/** Matches `consent.youtube.com` and `accounts.google.com`; rejects `login.gov`. */
const HOST_PATTERN =
  /^(?:consent|guce|accounts?|login|signin|auth|sso|passport|captcha|validate)\.[^.]+\./;

/** Matches `/accounts/login/` and `/404.html`; rejects `/login-form-tutorial`. */
const PATH_PATTERN =
  /\/(?:(?:wp-)?log[-_]?in|sign[-_]?(?:in|up)|authwall|authorize|anmelden|connexion|iniciar-sesion|(?:cookie-?)?consent|zustimmung|checkpoint|challenge|(?:show)?captcha|sorry|over18|blocked|access-?denied|error|40[134]|(?:page-)?not[-_]?found|expired|unavailable|unsupported[-_]?browser|supported_browsers)(?:\.\w+)?(?:\/|$)/i;

/** Matches `?next=%2Freel%2FAAA`: a page that will send the user back to the requested one. */
const RETURN_PARAMETER_PATTERN =
  /[?&](?:next|continue|dest|(?:return|redirect|callback)[-_]?(?:to|ur[il])?)=(?:https?|\/|%2F)/i;

/** Returns whether `url` is the address of a consent, login, bot-challenge or error page. */
export function isInterstitialUrl(url: URL): boolean {
  return (
    HOST_PATTERN.test(url.hostname) ||
    PATH_PATTERN.test(url.pathname) ||
    RETURN_PARAMETER_PATTERN.test(url.search)
  );
}
