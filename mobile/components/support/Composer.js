import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useComposer } from '../../hooks/support/useComposer.js';
import { FieldError, IconButton, Input, Row } from '../ui/index.js';

/** A phone's field grows with its text by itself. A browser's has to be told its height. */
function useGrowing(text) {
  const [height, setHeight] = useState();
  if (Platform.OS !== 'web') return {};
  return {
    height: text ? height : undefined,
    rows: 1,
    onContentSizeChange: ({ nativeEvent }) => setHeight(nativeEvent.contentSize.height),
  };
}

export function Composer() {
  const { t } = useTranslation('support');
  const { font } = useTheme();
  const styles = useStyles();
  const { text, error, canSend, type, send } = useComposer();
  const { height, ...growing } = useGrowing(text);
  const [focused, setFocused] = useState(false);
  return (
    <>
      <FieldError>{error}</FieldError>
      <Row gap="sm" align="flex-end" style={styles.bar}>
        <Input
          multiline
          aria-label={t('chat.field')}
          aria-invalid={Boolean(error)}
          placeholder={t('chat.field')}
          value={text}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused, font('body', text), { height }]}
          {...growing}
        />
        <IconButton icon="send" variant="accent" size={52} label={t('send')} disabled={!canSend} onPress={send} />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { marginHorizontal: -space.sm },
  input: {
    flex: 1,
    minHeight: 52,
    maxHeight: 130,
    paddingHorizontal: space.lg,
    paddingTop: space.gap,
    paddingBottom: space.md,
    borderRadius: 26,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
    backgroundColor: colors.inset,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.accentIcon}` },
}));
