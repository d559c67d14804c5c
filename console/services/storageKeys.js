export const TOKEN_KEY = 'sekka.console.token';
export const LANGUAGE_KEY = 'sekka.console.language';
