/** What the system shows on the app's behalf. It follows the phone's language, not the one chosen in the app. */
export const nativeTexts = {
  ar: {
    name: 'كابتن سِكّة',
    camera: 'بنستخدم الكاميرا عشان تصوّر أوراقك، وتصوّر الطلب وقت الاستلام والتسليم.',
    location: 'بنستخدم موقعك وانت أونلاين بس، عشان نبعتلك أقرب الطلبات ونتابع التوصيل.',
  },
  en: {
    name: 'Sekka Captain',
    camera: 'The camera is used to photograph your documents, and each order at pickup and drop-off.',
    location: 'Your location is used only while you are online, to send you the nearest orders and track the delivery.',
  },
};
