export const PAY_IN_PLACES = {
  payInInstapay: 'sekka.sample@instapay',
  payInWallet: '+201000000099',
  payInOffice: '14 شارع الطيران، مدينة نصر. من 10 الصبح لـ 6 المغرب',
};

export async function seedPayInPlaces({ settings }) {
  if (!settings.current().payInOffice) await settings.update(PAY_IN_PLACES);
}
