const ar = {
  pageTitle: 'تابع طلبك',
  arrivesIn: 'هيوصلك في حوالي',
  atTime: (time) => `الساعة ${time}`,
  updated: (time) => `آخر تحديث ${time}`,
  lastSeen: (time) => `آخر مكان وصلنا للكابتن كان الساعة ${time}، فالميعاد ممكن يختلف.`,
  noSignal: 'مش قادرين نحدّث الصفحة دلوقتي. هنجرّب تاني.',
  storeLabel: 'المحل',
  doorLabel: 'عندك',
  openMap: 'شوف مكانه',
  cashLabel: 'جهّز كاش',
  noCash: 'مش هتدفع حاجة للكابتن',
  codeHint: 'الكابتن هيسألك على كود التسليم. قوله بس وانت بتستلم.',
  vehicles: { bicycle: 'جاي بعجلة', motorbike: 'جاي بموتوسيكل', car: 'جاي بعربية' },
  gone: {
    title: 'اللينك ده مش شغّال',
    text: 'اللينك بيقف بعد يوم من ما الطلب يخلص. لو طلبك لسه موصلش، كلّم اللي طلبت منه.',
  },
  statuses: {
    offered: { title: 'طلبك وصلنا', text: 'هنقولك هيوصل إمتى أول ما كابتن ياخده.' },
    accepted: { title: 'الكابتن رايح للمحل', text: 'هيستلم طلبك وييجي على طول.' },
    at_store: { title: 'الكابتن في المحل', text: 'مستني يستلم طلبك.' },
    picked_up: { title: 'طلبك في السكة', text: 'خلّي موبايلك جنبك.' },
    at_customer: { title: 'الكابتن وصل', text: 'مستنيك عند العنوان.' },
    no_answer_wait: { title: 'الكابتن مستنيك', text: 'بيحاول يكلّمك. رد عليه أو قابله قبل ما يرجّع الطلب.' },
    delivered: { title: 'طلبك اتسلّم', text: 'شكراً إنك طلبت.' },
    returning: { title: 'الطلب راجع للمحل', text: 'لو لسه عايزه، كلّم اللي طلبت منه.' },
    returned: { title: 'الطلب رجع للمحل', text: 'لو لسه عايزه، كلّم اللي طلبت منه.' },
    cancelled: { title: 'الطلب اتلغى', text: 'لو عندك سؤال، كلّم اللي طلبت منه.' },
  },
};

const en = {
  pageTitle: 'Follow your order',
  arrivesIn: 'With you in about',
  atTime: (time) => `at ${time}`,
  updated: (time) => `Updated at ${time}`,
  lastSeen: (time) => `The captain's position is from ${time}, so the estimate may be off.`,
  noSignal: 'This page cannot be updated right now. It will try again.',
  storeLabel: 'Store',
  doorLabel: 'You',
  openMap: 'See on a map',
  cashLabel: 'Have cash ready',
  noCash: 'There is nothing to pay the captain',
  codeHint: 'The captain will ask for your delivery code. Give it only as you take the order.',
  vehicles: { bicycle: 'By bicycle', motorbike: 'By motorbike', car: 'By car' },
  gone: {
    title: 'This link does not work',
    text: 'A link ends a day after its order does. If your order has not come, contact the place that you ordered from.',
  },
  statuses: {
    offered: { title: 'We have your order', text: 'You will see when it arrives as soon as a captain takes it.' },
    accepted: { title: 'Heading to the store', text: 'Your captain will collect the order and come straight to you.' },
    at_store: { title: 'At the store', text: 'Your captain is waiting to collect the order.' },
    picked_up: { title: 'On its way to you', text: 'Keep your phone nearby.' },
    at_customer: { title: 'Your captain is here', text: 'They are waiting at the address.' },
    no_answer_wait: {
      title: 'Your captain is waiting',
      text: 'Answer their call or meet them before the order goes back.',
    },
    delivered: { title: 'Delivered', text: 'Thank you for your order.' },
    returning: {
      title: 'Going back to the store',
      text: 'If you still want it, contact the place that you ordered from.',
    },
    returned: { title: 'Back at the store', text: 'If you still want it, contact the place that you ordered from.' },
    cancelled: {
      title: 'The order was cancelled',
      text: 'With any question, contact the place that you ordered from.',
    },
  },
};

export const WORDS = { ar, en };
