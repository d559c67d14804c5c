export const approved = ({ trainingPassed }) => ({
  ar: {
    title: 'مبروك، أوراقك اتقبلت',
    body: trainingPassed ? 'ابدأ الشغل وقت ما تحب.' : 'خلّص التدريب القصير وابدأ أول طلب.',
  },
  en: {
    title: 'You are approved',
    body: trainingPassed ? 'Go online whenever you like.' : 'Finish the short training and take your first order.',
  },
});

export const rejected = {
  ar: { title: 'أوراقك محتاجة تعديل', body: 'افتحها تعرف المطلوب، وابعتها تاني.' },
  en: { title: 'Your application needs a change', body: 'Open your documents to see what to fix, then send it again.' },
};

// Each must fit one SMS, which is 70 characters.
export const decisionSms = {
  approved: {
    ar: 'كابتن سكة: مبروك، أوراقك اتقبلت. افتح التطبيق وابدأ.',
    en: 'Sekka Captain: you are approved. Open the app to start.',
  },
  rejected: {
    ar: 'كابتن سكة: أوراقك محتاجة تعديل. افتح التطبيق تعرف المطلوب.',
    en: 'Sekka Captain: your application needs a change. Open the app.',
  },
};

export const suspended = (reason) => ({
  ar: { title: 'حسابك اتوقف', body: `السبب: ${reason}` },
  en: { title: 'Your account is suspended', body: `Reason: ${reason}` },
});

export const reinstated = {
  ar: { title: 'حسابك رجع يشتغل', body: 'ابدأ الشغل وقت ما تحب.' },
  en: { title: 'Your account is active again', body: 'Go online whenever you like.' },
};
