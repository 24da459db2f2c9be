import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { radii, spacing, typography } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';

/** The search capsule in its editing state: back, the text input, and a button that clears it. */
export function SearchBar({ text, onChangeText, onBack }) {
  const { t } = useTextFormat();
  const theme = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);

  function clearText() {
    onChangeText('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="arrowLeft" label={t('common.back')} tone="ink" onPress={onBack} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('map.search.label')}
        placeholder={t('map.search.placeholder')}
        placeholderTextColor={theme.colours.secondary}
        value={text}
        onChangeText={onChangeText}
        autoFocus
        disableFullscreenUI
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && <IconButton icon="close" label={t('map.search.clearText')} onPress={clearText} />}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.tones.blue.text,
    backgroundColor: theme.colours.surface,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    color: theme.colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
