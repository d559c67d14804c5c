import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { Drawing, Icon, tones } from '../ui/index.js';

/** The picture at the head of a finished order. */
export function OutcomeMark({ icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  if (icon === 'checkmark-sharp') return <Drawing name="success" width={168} />;
  const color = colors[tones[tone].color];
  return (
    <View style={[styles.disc, { backgroundColor: color, boxShadow: `0 0 0 12px ${color}24` }]}>
      <Icon name={icon} size={36} color="card" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 72, height: 72, margin: 16, alignItems: 'center', justifyContent: 'center', borderRadius: 36 },
});
