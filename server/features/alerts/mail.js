const SUBJECTS = {
  emergency: { ar: 'كابتن طلب نجدة', en: 'A captain has raised an emergency' },
  accident: { ar: 'كابتن بلّغ عن حادثة', en: 'A captain has reported an accident' },
  order_silent: { ar: 'طلب واقف والكابتن مش ظاهر', en: 'An order is stuck: its captain has gone silent' },
  order_late: { ar: 'طلب متأخر', en: 'An order is late' },
  order_unassigned: { ar: 'طلب واقف من غير كابتن', en: 'An order is stuck: no captain has taken it' },
  two_captains: { ar: 'كابتن استلم طلب كان اتسحب منه', en: 'A captain picked up an order that was taken from them' },
  store_not_ready: { ar: 'كابتن ساب طلب بعد انتظار طويل', en: 'A captain handed an order back after a long wait' },
  order_not_returned: { ar: 'طلب لسه مرجعش للمحل', en: 'An order has not been taken back to its store' },
  wait_unconfirmed: { ar: 'أجرة انتظار مستنية قرار', en: "A captain's waiting pay needs a decision" },
  sms_budget_spent: { ar: 'رسايل النهارده خلصت', en: "Today's SMS budget is spent: nobody can get a sign-in code" },
  sms_budget_low: { ar: 'رسايل النهارده قرّبت تخلص', en: "Today's SMS budget is nearly spent" },
  files_failing: { ar: 'الصور مش بتتحفظ', en: 'Photos cannot be stored' },
  sms_failing: { ar: 'رسايل SMS مش بتتبعت', en: 'SMS is not going out' },
  webhooks_failing: { ar: 'المنصة مش بتستقبل الويب هوك', en: 'The platform is not receiving webhooks' },
  jobs_failing: { ar: 'شغل الخلفية بيفشل', en: 'Background work keeps failing' },
  mail_failing: { ar: 'الإيميلات مش بتتبعت', en: 'Mail is not going out' },
  payout_failed: { ar: 'تحويل لكابتن فشل', en: 'A payout has failed' },
  deletion_request: { ar: 'كابتن طلب يمسح حسابه', en: 'A captain has asked for account deletion' },
};

/** One mail about alerts of one kind and area. Mail leaves our hands, so it holds a link and nothing personal. */
export function alertMail(alerts, area, publicUrl) {
  const [{ id, kind }] = alerts;
  const isDigest = alerts.length > 1;
  const line = (subject, areaName) =>
    [subject, area && `(${areaName})`, isDigest && `× ${alerts.length}`].filter(Boolean).join(' ');
  const [en, ar] = [line(SUBJECTS[kind].en, area?.nameEn), line(SUBJECTS[kind].ar, area?.nameAr)];
  const link = new URL(isDigest ? '/console/alerts' : `/console/alerts?id=${id}`, publicUrl);
  return { subject: `${en} | ${ar}`, text: `${en}.\n${ar}.\n\n${link}\n` };
}
