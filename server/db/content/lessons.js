/** The course of a new database. `builtIn` names the videos that come with the server. */
export const LESSONS = [
  {
    builtIn: 'offers',
    titleEn: 'Going online and taking an order',
    titleAr: 'تبدأ الشغل وتقبل طلب',
    textEn: `Your location is shared only while you are online. It stops the moment you go offline.
An offer shows what you keep, the cash to pay and collect, and what you will carry. You have 30 seconds to answer.
Need a rest? Take a break of 15 to 60 minutes. End it early and the unused minutes come back.`,
    textAr: `موقعك بيتشارك وانت أونلاين بس، وبيقف أول ما تقفل.
الطلب بيوريك مكسبك، والكاش اللي هتدفعه وتحصّله، وهتشيل إيه. معاك 30 ثانية ترد.
محتاج تريّح؟ خد استراحة من 15 لـ 60 دقيقة. لو نهيتها بدري، الدقايق الباقية بترجع لك.`,
  },
  {
    builtIn: 'delivery',
    titleEn: 'From the store to the door',
    titleAr: 'من المحل لباب العميل',
    textEn: `Take one photo when you pick up and another when you deliver, then confirm the cash.
If the customer does not answer, start the 10-minute wait and call at least twice. Then return the order to the store; it pays in full.
No signal? Carry on. Steps and photos are saved on your phone and sent when it returns.`,
    textAr: `صوّر الطلب وانت بتستلمه ووانت بتسلّمه، وبعدين أكّد الكاش.
لو العميل مش بيرد، ابدأ انتظار الـ 10 دقايق واتصل مرتين على الأقل. بعدها رجّع الطلب للمحل، وبيتحسب لك كامل.
مفيش شبكة؟ كمّل عادي. الخطوات والصور بتتحفظ على موبايلك وبتتبعت لما الشبكة ترجع.`,
  },
  {
    builtIn: 'money',
    titleEn: 'Your wallet and shifts',
    titleAr: 'محفظتك والشيفتات',
    textEn: `Cash that you collect, less what you paid the store, stays with you and is taken from your wallet.
Your balance is transferred free every Sunday. A next-day transfer has a small fee.
A booked shift has a guaranteed minimum and a bonus on each trip. Check in, online and inside the area, to get them.
You can cancel a booking free of charge up to 12 hours before it starts.`,
    textAr: `الكاش اللي بتحصّله، ناقص اللي دفعته للمحل، بيفضل معاك وبيتخصم من محفظتك.
رصيدك بيتحوّل لك ببلاش كل يوم حد. تحويل تاني يوم عليه رسوم بسيطة.
الشيفت المحجوز فيه حد أدنى مضمون وبونص على كل مشوار. سجّل حضورك وانت أونلاين وجوّه المنطقة عشان تاخدهم.
تقدر تلغي الحجز ببلاش لحد 12 ساعة قبل ما يبدأ.`,
  },
];
