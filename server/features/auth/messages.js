// The Arabic text must fit one SMS, which is 70 characters.
export const codeSms = {
  ar: (code) => `كود دخول كابتن سكة: ${code}\nمتقولوش لأي حد.`,
  en: (code) => `Your Sekka Captain code is ${code}. Never share it.`,
};
