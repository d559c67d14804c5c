const SUBJECTS = {
  emergency: { ar: 'كابتن طلب نجدة', en: 'A captain has raised an emergency' },
  accident: { ar: 'كابتن بلّغ عن حادثة', en: 'A captain has reported an accident' },
  order_silent: { ar: 'طلب واقف والكابتن مش ظاهر', en: 'An order is stuck: its captain has gone silent' },
  order_unassigned: { ar: 'طلب واقف من غير كابتن', en: 'An order is stuck: no captain has taken it' },
  sms_budget_spent: { ar: 'رسايل النهارده خلصت', en: "Today's SMS budget is spent: nobody can get a sign-in code" },
  sms_budget_low: { ar: 'رسايل النهارده قرّبت تخلص', en: "Today's SMS budget is nearly spent" },
  payout_failed: { ar: 'تحويل لكابتن فشل', en: 'A payout has failed' },
  deletion_request: { ar: 'كابتن طلب يمسح حسابه', en: 'A captain has asked for account deletion' },
};

/** Mail leaves our hands, so it holds a link and nothing personal. */
export function alertMail({ id, kind }, publicUrl) {
  const { ar, en } = SUBJECTS[kind];
  const link = new URL(`/console/alerts?id=${id}`, publicUrl);
  return { subject: `${en} | ${ar}`, text: `${en}.\n${ar}.\n\n${link}\n` };
}
