import { formatMobile } from '@sekka/core/rules/typing.js';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/DialogContext.js';
import { useCaptain, useConfig } from '../../hooks/useAppData.js';
import { Button, Card, Column, DashedRule, Hint, IconButton, IconTile, Row, Text } from '../ui/index.js';

function Detail({ icon, label, value, isCopied = true }) {
  const { t } = useTranslation('wallet');
  const toast = useToast();
  const copy = () => setStringAsync(value.replaceAll(' ', '')).then(() => toast(t('outside:copied')));
  return (
    <Row>
      <IconTile icon={icon} tone="accent" size={40} />
      <Column grow gap="xxs">
        <Hint>{label}</Hint>
        <Text ltr={isCopied} variant="bodyBold">
          {/* A long address may break before its @, and nowhere else. */}
          {value.replace('@', '\u200b@')}
        </Text>
      </Column>
      {isCopied && <IconButton icon="copy-outline" label={t('payIn.copy', { label })} onPress={copy} />}
    </Row>
  );
}

/** Where the company takes cash, and the reference by which finance knows who paid. */
export function PayInPlaces({ onAsk }) {
  const { t } = useTranslation('wallet');
  const { payInInstapay, payInWallet, payInOffice } = useConfig();
  const { inviteCode } = useCaptain();
  return (
    <Card>
      {payInInstapay && (
        <Detail icon="at" label={t('transfers:method.instapay.name')} value={formatMobile(payInInstapay)} />
      )}
      {payInWallet && (
        <Detail
          icon="phone-portrait"
          label={t('transfers:method.mobile_wallet.name')}
          value={formatMobile(payInWallet)}
        />
      )}
      {payInOffice && <Detail icon="business" label={t('payIn.office')} value={payInOffice} isCopied={false} />}
      {!(payInInstapay ?? payInWallet ?? payInOffice) && (
        <Button compact variant="second" icon="chatbubbles" label={t('payIn.ask')} onPress={onAsk} />
      )}
      <DashedRule />
      <Detail icon="pricetag" label={t('payIn.reference')} value={inviteCode} />
    </Card>
  );
}
