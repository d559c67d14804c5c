export const setOfflineForMisses = {
  ar: { title: 'بقيت أوفلاين', body: 'فاتك كذا طلب ورا بعض. ابدأ الشغل تاني لما تكون جاهز.' },
  en: { title: 'You are now offline', body: 'You missed several offers in a row. Go online when you are ready.' },
};

export const onlineAgain = {
  ar: { title: 'رجعت أونلاين', body: 'ردّك على الطلب وصلنا متأخر، فرجّعناك أونلاين والطلبات هتكمّل.' },
  en: { title: 'You are online again', body: 'Your answer to an offer reached us late, so your offers will carry on.' },
};
