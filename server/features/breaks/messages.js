export const breakOver = {
  ar: { title: 'الاستراحة خلصت', body: 'رجعت أونلاين والطلبات هتوصلك تاني.' },
  en: { title: 'Your break is over', body: 'You are back online, and offers will reach you again.' },
};
