import { formats } from '../../kernel/formats.js';

const ID = { ar: 'بطاقتك', en: 'ID' };
const LICENCE = { ar: 'رخصة مركبتك', en: 'vehicle licence' };
const nameOf = ({ kind }) => (kind === 'vehicle_licence' ? LICENCE : ID);

const VEHICLES = {
  motorbike: { ar: 'الموتوسيكل', en: 'motorbike' },
  bicycle: { ar: 'العجلة', en: 'bicycle' },
  car: { ar: 'العربية', en: 'car' },
};

export const expiresSoon = (document) => ({
  ar: {
    title: `${nameOf(document).ar} قرّبت تنتهي`,
    body: `آخر يوم ليها ${formats.ar.fullDate(document.expiresOn)}. جدّدها وصوّر الجديدة، وكمّل شغلك عادي.`,
  },
  en: {
    title: `Your ${nameOf(document).en} expires soon`,
    body: `Its last day is ${formats.en.fullDate(document.expiresOn)}. Renew it and photograph the new one. You can keep working.`,
  },
});

export const expired = (document) => ({
  ar: { title: `${nameOf(document).ar} انتهت`, body: 'صوّر الجديدة في أقرب وقت.' },
  en: { title: `Your ${nameOf(document).en} has expired`, body: 'Photograph the new one as soon as you can.' },
});

export const retakeAccepted = (document) => ({
  ar: { title: `صورة ${nameOf(document).ar} اتقبلت`, body: 'راجعنا الصورة الجديدة وحفظناها في أوراقك.' },
  en: { title: `The photo of your ${nameOf(document).en} is accepted`, body: 'It is now among your documents.' },
});

export const retakeRejected = (document) => ({
  ar: { title: `صوّر ${nameOf(document).ar} تاني`, body: document.rejectReason },
  en: { title: `Photograph your ${nameOf(document).en} again`, body: document.rejectReason },
});

export const vehicleAccepted = (vehicleType) => ({
  ar: { title: 'رخصتك اتقبلت', body: `من دلوقتي هتشتغل ب${VEHICLES[vehicleType].ar}.` },
  en: { title: 'Your licence is accepted', body: `From now on you deliver by ${VEHICLES[vehicleType].en}.` },
});

export const vehicleSet = (vehicleType) => ({
  ar: { title: 'الدعم عدّل مركبتك', body: `من دلوقتي هتشتغل ب${VEHICLES[vehicleType].ar}.` },
  en: { title: 'Support has changed your vehicle', body: `From now on you deliver by ${VEHICLES[vehicleType].en}.` },
});

export const licenceNeeded = ({ vehicleType, pendingVehicleType }) => ({
  ar: {
    title: `صوّر رخصة ${VEHICLES[pendingVehicleType].ar}`,
    body: `هنغيّر مركبتك أول ما نراجعها. لحد وقتها كمّل شغلك ب${VEHICLES[vehicleType].ar}.`,
  },
  en: {
    title: `Photograph your ${VEHICLES[pendingVehicleType].en}'s licence`,
    body: `Your vehicle changes once we have checked it. Until then you keep working by ${VEHICLES[vehicleType].en}.`,
  },
});
