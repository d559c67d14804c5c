export const setOfflineForSilence = {
  ar: { title: 'بقيت أوفلاين', body: 'موقعك موصلناش من فترة. ابدأ الشغل تاني لما تكون جاهز.' },
  en: {
    title: 'You are now offline',
    body: 'We have not had your location for a while. Go online when you are ready.',
  },
};
