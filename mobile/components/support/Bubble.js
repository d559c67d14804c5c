import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useSave } from '../../hooks/outbox/useSave.js';
import { useHasNetwork } from '../../hooks/useAppData.js';
import { Column, Dot, FieldError, Hint, Icon, Row, Text, TextLink, useMotion } from '../ui/index.js';

function Refused({ entry }) {
  const { t } = useTranslation('support');
  const { outbox } = useServices();
  const save = useSave();
  return (
    <>
      <FieldError>{t('chat.failed', { reason: entry.refusal.message })}</FieldError>
      <Row>
        <TextLink icon="refresh" label={t('retry')} onPress={() => save(outbox.retry(entry.id))} />
        <TextLink color="quiet" icon="trash" label={t('chat.remove')} onPress={() => save(outbox.discard(entry.id))} />
      </Row>
    </>
  );
}

function Progress({ entry, isBehindReport, time }) {
  const { t } = useTranslation('support');
  const hasNetwork = useHasNetwork();
  if (entry?.refusal) return <Refused entry={entry} />;
  const withNetwork = isBehindReport ? 'chat.behindReport' : 'chat.sending';
  const whileQueued = hasNetwork ? withNetwork : 'chat.waiting';
  return (
    <Row gap="xs">
      <Hint variant="caption">{entry ? t(whileQueued) : t('chat.sent', { time })}</Hint>
      <Icon name={entry ? 'time-outline' : 'checkmark'} size={14} color="quiet" />
    </Row>
  );
}

export function Bubble({ row: { sender, agentName, body, entry, isBehindReport, createdAt } }) {
  const styles = useStyles();
  const time = useFormat().time(createdAt);
  const isMine = sender === 'captain';
  return (
    <Column gap="xxs" align={isMine ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isMine ? styles.mine : styles.theirs, entry && styles.unsent]}>
        <Text selectable color={isMine && !entry ? 'onAccent' : 'text'}>
          {body}
        </Text>
      </View>
      {isMine ? (
        <Progress entry={entry} isBehindReport={isBehindReport} time={time} />
      ) : (
        <Row wrap gap="sm">
          <Hint variant="tag">{agentName}</Hint>
          <Hint variant="caption">{time}</Hint>
        </Row>
      )}
    </Column>
  );
}

export function TypingBubble() {
  const styles = useStyles();
  const breathe = useMotion('breathe');
  return (
    <Row aria-hidden gap="xs" style={[styles.bubble, styles.theirs, styles.typing]}>
      {[0, 250, 500].map((animationDelay) => (
        <Animated.View key={animationDelay} style={breathe && { ...breathe, animationDelay }}>
          <Dot color="quiet" />
        </Animated.View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bubble: { maxWidth: '72%', paddingHorizontal: space.gap, paddingVertical: 10, borderRadius: 18 },
  mine: { borderBottomEndRadius: 4, backgroundColor: colors.accent },
  theirs: { borderBottomStartRadius: 4, backgroundColor: colors.fill },
  unsent: { backgroundColor: colors.accentWash },
  typing: { alignSelf: 'flex-start', height: 42, marginTop: space.sm },
}));
