import { addDays } from 'date-fns/addDays';

export const SAMPLE_PROMOTIONS = [
  {
    art: 'clock',
    linkTo: 'shifts',
    titleAr: 'احجز شيفت بالليل واضمن يوميتك',
    titleEn: 'Evening shifts, guaranteed pay',
    textAr: 'الطلبات بتزيد من بعد المغرب. احجز شيفت في منطقتك، وخد حد أدنى مضمون وبونص على كل مشوار.',
    textEn:
      'Orders pick up after sunset. Book a shift in your area for a guaranteed minimum and a bonus on every trip.',
  },
  {
    art: 'gift',
    linkTo: 'invite',
    titleAr: 'هات صاحبك واكسب 100 جنيه',
    titleEn: 'Bring a friend, earn EGP 100',
    textAr: 'ابعت كود الدعوة بتاعك لصاحبك. أول ما يوصّل أول طلب، المكافأة تنزل في محفظتك.',
    textEn: 'Send a friend your invite code. The reward reaches your wallet when they deliver their first order.',
  },
  {
    art: 'helmet',
    titleAr: 'خوذة جديدة بنص التمن',
    titleEn: 'A new helmet at half price',
    textAr: 'عدّي على مكتب سِكّة في منطقتك ومعاك بطاقتك، واختار مقاسك.\n\nخوذة واحدة لكل كابتن، لحد ما الكمية تخلص.',
    textEn:
      'Bring your ID to the Sekka office in your area and pick your size.\n\nOne for each captain, while they last.',
  },
];

export async function seedPromotions({ clock, promotions }) {
  const now = clock.now();
  const [lastToEnd] = (await promotions.list({ limit: 1 })).items;
  if (lastToEnd?.endsAt > now) return;
  for (const [at, sample] of SAMPLE_PROMOTIONS.entries()) {
    await promotions.create({ ...sample, areaIds: [], startsAt: now, endsAt: addDays(now, 14 * (at + 1)) });
  }
}
