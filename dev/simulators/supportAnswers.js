export const THANKS = /thank|شكر|متشكر|تسلم/i;

const tellMeMore = {
  ar: 'أهلًا يا كابتن، أنا معاك. احكيلي التفاصيل وأنا هراجعها.',
  en: 'Hello captain, I am with you. Tell me the details and I will look into it.',
};
const areYouSafe = {
  ar: 'سلامتك يا كابتن. لو فيه حد متعوّر اتصل بـ 123 حالًا. انت في مكان آمن دلوقتي؟',
  en: 'Your safety comes first. If anyone is hurt, call 123 now. Are you somewhere safe?',
};

/** The first answer to each category of ticket, and the two later ones. */
export const ANSWERS = {
  general: tellMeMore,
  other: tellMeMore,
  accident: areYouSafe,
  emergency: areYouSafe,
  store_closed: {
    ar: 'بكلّم المحل دلوقتي. استنى مكانك دقيقتين ومتدفعش حاجة.',
    en: 'I am calling the store now. Wait there for two minutes, and pay nothing.',
  },
  item_missing: {
    ar: 'أنهي صنف الناقص؟ هسأل العميل لو ينفع نكمّل من غيره.',
    en: 'Which item is missing? I will ask the customer whether to go on without it.',
  },
  vehicle_issue: {
    ar: 'اركن في مكان آمن. هتعرف تكمّل، ولا نبعت الطلب لكابتن تاني؟',
    en: 'Stop somewhere safe. Can you carry on, or shall we give the order to another captain?',
  },
  address_wrong: {
    ar: 'اطلب من العميل يبعتلك اللوكيشن على واتساب، وأنا هكلّمه كمان.',
    en: 'Ask the customer for a location pin on WhatsApp. I will call them too.',
  },
  question: {
    ar: 'فتحت الحساب قدامي وبراجعه. كنت متوقع كام؟',
    en: 'I have the figures open and am checking them. How much did you expect?',
  },
  cash_difference: {
    ar: 'شفت فرق الكاش وملاحظتك، وبراجعهم دلوقتي.',
    en: 'I have seen the cash difference and your note, and am checking them now.',
  },
  late_step: {
    ar: 'خطواتك وصلتنا بعد الإلغاء ومحفوظة. هنراجعها ونحاسبك على اللي عملته.',
    en: 'Your steps came after the cancellation and are kept. We will review them and pay for what you did.',
  },
  followUp: {
    ar: 'تمام، سجّلت ده في البلاغ. فيه حاجة تانية أساعدك فيها؟',
    en: 'I have added that to the ticket. Is there anything else?',
  },
  goodbye: { ar: 'العفو يا كابتن، طريق السلامة.', en: 'You are welcome, captain. Ride safely.' },
};
