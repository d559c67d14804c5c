/**
 * What the system shows on the app's behalf. It follows the phone's language, not the one chosen in the app.
 * The app never asks for `motion` or `photos`, but its libraries could, so the App Store refuses a build without them.
 */
export const nativeTexts = {
  ar: {
    name: 'كابتن سِكّة',
    camera: 'بنستخدم الكاميرا عشان تصوّر أوراقك، وتصوّر الطلب وقت الاستلام والتسليم.',
    location: 'بنستخدم موقعك وانت أونلاين بس، عشان نبعتلك أقرب الطلبات ونتابع التوصيل.',
    motion: 'التطبيق مش بيطلب بيانات حركتك. هي جزء من خدمة الموقع اللي بنتابع بيها التوصيل.',
    photos: 'التطبيق مبيشوفش من صورك غير صورة الإيصال اللي تختارها بنفسك.',
  },
  en: {
    name: 'Sekka Captain',
    camera: 'The camera is used to photograph your documents, and each order at pickup and drop-off.',
    location: 'Your location is used only while you are online, to send you the nearest orders and track the delivery.',
    motion: 'The app does not ask for your motion data. It is part of the location service that tracks a delivery.',
    photos: 'Of your photos, the app sees only the receipt that you choose to send.',
  },
};
