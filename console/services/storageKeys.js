export const TOKEN_KEY = 'sekka.console.token';
export const LANGUAGE_KEY = 'sekka.console.language';
export const BROWSER_KEY = 'sekka.console.browser';
