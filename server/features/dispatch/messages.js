export const setOfflineForMisses = {
  ar: { title: 'بقيت أوفلاين', body: 'فاتك كذا طلب ورا بعض. ابدأ الشغل تاني لما تكون جاهز.' },
  en: { title: 'You are now offline', body: 'You missed several offers in a row. Go online when you are ready.' },
};
