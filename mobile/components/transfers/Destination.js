import { useTranslation } from 'react-i18next';
import { Column, IconTile, Row, Text } from '../ui/index.js';

export const METHOD_ICONS = { instapay: 'at', mobile_wallet: 'phone-portrait', bank: 'business' };

/** Where money goes, masked. */
export function Destination({ destination: { kind, bankName, masked } }) {
  const { t } = useTranslation('transfers');
  return (
    <Row>
      <IconTile icon={METHOD_ICONS[kind]} tone="accent" size={40} />
      <Column grow gap="xxs">
        <Text variant="small" color="quiet">
          {bankName ?? t(`method.${kind}.name`)}
        </Text>
        <Text ltr variant="bodyBold">
          {masked}
        </Text>
      </Column>
    </Row>
  );
}
