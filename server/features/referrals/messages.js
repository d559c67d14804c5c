import { formats } from '../../kernel/formats.js';

const CAUSES = {
  captain: { ar: 'كابتن انت دعيته سلّم أول طلب', en: 'A captain you invited has made a first delivery' },
  partner: { ar: 'محل انت دعيته بقى شريك معانا', en: 'A store you invited has become a partner' },
};

export const rewardPaid = ({ inviteeType, rewardEgp }) => ({
  ar: {
    title: 'مكافأة الدعوة نزلت',
    body: `${CAUSES[inviteeType].ar}، وضفنا ${formats.ar.money(rewardEgp)} لمحفظتك.`,
  },
  en: {
    title: 'You have earned an invite reward',
    body: `${CAUSES[inviteeType].en}, so ${formats.en.money(rewardEgp)} is in your wallet.`,
  },
});
