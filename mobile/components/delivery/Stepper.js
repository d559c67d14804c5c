import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles } from '../../context/ThemeContext.js';
import { Icon, Text, useMotion } from '../ui/index.js';

/** Each step with the status that completes it. */
const TO_THE_DOOR = [
  { name: 'toStore', icon: 'navigate', doneBy: 'at_store' },
  { name: 'atStore', icon: 'storefront', doneBy: 'at_store' },
  { name: 'pickedUp', icon: 'bag-handle', doneBy: 'picked_up' },
  { name: 'toCustomer', icon: 'navigate', doneBy: 'at_customer' },
  { name: 'atCustomer', icon: 'home', doneBy: 'at_customer' },
  { name: 'delivered', icon: 'flag', doneBy: 'delivered' },
];
const BACK_TO_THE_STORE = [
  ...TO_THE_DOOR.slice(0, 3),
  { name: 'backToStore', icon: 'arrow-undo', doneBy: 'returned' },
  { name: 'returned', icon: 'flag', doneBy: 'returned' },
];
const STEPS_DONE = { accepted: 0, at_store: 2, picked_up: 3, at_customer: 5, no_answer_wait: 5, returning: 3 };

const NODE = 28;
const WIDTH_FOR_LABELS = 350;
const MARKS = {
  confirmed: { icon: 'checkmark-sharp', color: 'onSecond' },
  sending: { icon: 'cloud-upload', color: 'info' },
  waiting: { icon: 'time', color: 'warning' },
  refused: { icon: 'alert', color: 'danger' },
  current: { color: 'onAccent' },
  ahead: { color: 'outline' },
};

function Step({ name, icon, state, hasLabel }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const spring = useMotion('spring');
  const label = t(`steps.${name}`);
  const isCurrent = state === 'current';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${t([`steps.${state}`, `outbox:state.${state}`])}`}
      style={styles.step}
    >
      <Animated.View key={state} style={[styles.node, styles[state], isCurrent && spring]}>
        <Icon name={MARKS[state].icon ?? icon} size={15} color={MARKS[state].color} />
      </Animated.View>
      {hasLabel && (
        <Text variant="caption" color={isCurrent ? 'accentText' : 'quiet'} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** A step that is done has a tick once the server has it, and until then the state of its entry. */
export function Stepper({ stage, entries, dense }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const steps = stage === 'returning' ? BACK_TO_THE_STORE : TO_THE_DOOR;
  const done = STEPS_DONE[stage];

  function stateOf({ doneBy }, index) {
    if (index >= done) return index === done ? 'current' : 'ahead';
    return entries.find(({ request }) => request.body.status === doneBy)?.state ?? 'confirmed';
  }

  const inset = `${50 / steps.length}%`;
  return (
    <View>
      <View style={[styles.line, { start: inset, end: inset }]}>
        <View style={[styles.travelled, { width: `${(100 * done) / (steps.length - 1)}%` }]} />
      </View>
      <View role="list" aria-label={t('steps.title')} style={styles.steps}>
        {steps.map((step, index) => (
          <Step
            key={step.name}
            {...step}
            state={stateOf(step, index)}
            hasLabel={!dense && width / fontScale >= WIDTH_FOR_LABELS}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => {
  const filled = (backgroundColor, borderColor = backgroundColor) => ({ backgroundColor, borderColor });
  return {
    steps: { flexDirection: 'row' },
    step: { flex: 1, alignItems: 'center', gap: space.xs },
    label: { width: 60 },
    line: { position: 'absolute', top: NODE / 2 - 1, flexDirection: 'row', backgroundColor: colors.track },
    travelled: { height: 2, backgroundColor: colors.second },
    node: {
      width: NODE,
      height: NODE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
    },
    confirmed: filled(colors.second),
    sending: filled(colors.infoWash, colors.info),
    waiting: filled(colors.warningWash, colors.warning),
    refused: filled(colors.dangerWash, colors.danger),
    current: { ...filled(colors.accent), boxShadow: `0 0 0 4px ${colors.accent}40` },
    ahead: filled(colors.card, colors.track),
  };
});
