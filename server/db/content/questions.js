const wording = ([textEn, textAr]) => ({ textEn, textAr });

/** `answer` is the place of the right option, from 0. */
const question = (lesson, answer, text, ...options) => ({
  lesson,
  answer,
  ...wording(text),
  options: options.map(wording),
});

/** The quiz of a new database. Its figures are the default settings. */
export const QUESTIONS = [
  question(
    'offers',
    1,
    ['When does the app share your location?', 'التطبيق بيشارك موقعك إمتى؟'],
    ['All the time', 'طول الوقت'],
    ['From going online until I go offline', 'من ما أبدأ الشغل لحد ما أقفله'],
    ['Only when I reach the store or the customer', 'لما أوصل المحل أو العميل بس'],
  ),
  question(
    'offers',
    0,
    ['How long do you have to accept or decline an offer?', 'معاك وقت قد إيه تقبل الطلب أو ترفضه؟'],
    ['30 seconds', '30 ثانية'],
    ['2 minutes', 'دقيقتين'],
    ['5 minutes', '5 دقايق'],
  ),
  question(
    'offers',
    2,
    [
      'You end a 30-minute break after 10 minutes. What happens to the other 20?',
      'خدت استراحة 30 دقيقة ونهيتها بعد 10 دقايق. الـ 20 الباقيين بيروحوا فين؟',
    ],
    ['They are lost', 'بيضيعوا عليّا'],
    ["They are added to tomorrow's minutes", 'بيتضافوا على دقايق بكرة'],
    ["They return to today's minutes", 'بيرجعوا لدقايق النهارده'],
  ),
  question(
    'delivery',
    1,
    ['When must you photograph an order?', 'لازم تصوّر الطلب إمتى؟'],
    ['Only when something is damaged', 'لو فيه حاجة بايظة بس'],
    ['At pickup and at drop-off', 'وقت الاستلام ووقت التسليم'],
    ['Only when the customer asks', 'لو العميل هو اللي طلب كده'],
  ),
  question(
    'delivery',
    2,
    ['You are at the door and the customer does not answer. What do you do?', 'وصلت والعميل مش بيرد. تعمل إيه؟'],
    ['Leave the order at the door, take a photo and go', 'أسيب الطلب قدام الباب وأصوّره وأمشي على طول'],
    ['Take it straight back to the store', 'أرجّعه للمحل على طول'],
    ['Wait 10 minutes and call twice, then return it', 'أستنى 10 دقايق وأتصل مرتين، وبعدين أرجّعه'],
  ),
  question(
    'delivery',
    0,
    ['The signal drops in the middle of a delivery. What do you do?', 'الشبكة قطعت في نص المشوار. تعمل إيه؟'],
    ['Carry on: the app sends my steps later', 'أكمّل، والتطبيق هيبعت الخطوات بعدين'],
    ['Stop where I am until the signal returns', 'أقف مكاني لحد ما الشبكة ترجع'],
    ['Delete the app and install it again', 'أمسح التطبيق وأنزّله تاني'],
  ),
  question(
    'money',
    1,
    [
      'You pay the store 200 EGP and collect 250. Apart from your earning, what happens in your wallet?',
      'دفعت للمحل 200 جنيه وحصّلت 250. غير مكسبك، إيه اللي بيحصل في محفظتك؟',
    ],
    ['50 EGP is added', 'بيتضاف 50 جنيه'],
    ['50 EGP is taken off', 'بيتخصم 50 جنيه'],
    ['250 EGP is taken off', 'بيتخصم 250 جنيه'],
  ),
  question(
    'money',
    2,
    ['When is your balance transferred free of charge?', 'رصيدك بيتحوّل لك ببلاش إمتى؟'],
    ['Every day', 'كل يوم'],
    ['At the end of the month', 'آخر كل شهر'],
    ['Every Sunday', 'كل يوم حد'],
  ),
  question(
    'money',
    0,
    [
      'You booked a shift. What must you do to get its guaranteed minimum?',
      'حجزت شيفت. لازم تعمل إيه عشان تاخد الحد الأدنى المضمون؟',
    ],
    ['Check in, online and inside the area', 'أسجّل حضوري وأنا أونلاين وجوّه المنطقة'],
    ['Nothing: the booking is enough', 'ولا حاجة، الحجز كفاية'],
    ['Message support when the shift ends', 'أبعت للدعم أول ما الشيفت يخلص'],
  ),
  question(
    'money',
    1,
    ['Until when can you cancel a shift free of charge?', 'تقدر تلغي الشيفت ببلاش لحد إمتى؟'],
    ['1 hour before it starts', 'قبل ما يبدأ بساعة'],
    ['12 hours before it starts', 'قبل ما يبدأ بـ 12 ساعة'],
    ['Any time before it ends', 'أي وقت قبل ما يخلص'],
  ),
];
