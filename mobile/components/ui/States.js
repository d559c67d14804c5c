import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Button } from './Button.js';
import { Drawing } from './Drawing.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

/** A drawing or an icon tile, a title, one line, and one button from `action`. `compact` fits it into a card. */
export function EmptyState({
  drawing = 'empty',
  icon,
  tone = 'accent',
  title,
  text,
  action,
  compact,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={styles.state} {...props}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={compact ? 56 : 80} />
      ) : (
        <Drawing name={drawing} width={compact ? 128 : 208} />
      )}
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant={compact ? 'strong' : 'heading'} align="center">
          {title}
        </Text>
        {Boolean(text) && (
          <Text variant={compact ? 'small' : 'body'} color="quiet" align="center">
            {text}
          </Text>
        )}
      </View>
      {children}
      {action && <Button pill variant="second" compact={compact} style={styles.action} {...action} />}
    </View>
  );
}

function RetryState({ onRetry, ...props }) {
  const { t } = useTranslation();
  const action = onRetry && { label: t('retry'), icon: 'refresh', onPress: () => onRetry() };
  return <EmptyState role="alert" action={action} {...props} />;
}

export function NoNetworkState(props) {
  const { t } = useTranslation();
  return <RetryState drawing="offline" title={t('noNetwork.title')} text={t('noNetwork.text')} {...props} />;
}

/** Only an error with a code has a message that was written for the captain. */
export function ErrorState({ error, ...props }) {
  const { t } = useTranslation();
  if (error?.offline) return <NoNetworkState {...props} />;
  const text = (error?.code && error.message) || t('failed.text');
  return <RetryState drawing="error" title={t('failed.title')} text={text} {...props} />;
}

const useStyles = makeStyles(({ space }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
  words: { width: '100%', maxWidth: 320, gap: space.sm },
  action: { minWidth: 168, maxWidth: '100%' },
}));
