import { mdiClose, mdiMagnify } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, touchSize } from '@/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  /** Its accessible name, also shown while it is empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  return (
    <Box style={styles.field}>
      <TextField
        {...props}
        hideLabel
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        inputStyle={styles.input}
      />
      <Box style={styles.glass}>
        <Icon path={mdiMagnify} size={22} color="onSurfaceVariant" />
      </Box>
      {props.value !== '' && (
        <IconButton
          icon={mdiClose}
          size={20}
          label="Clear"
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: touchSize, borderRadius: radius.pill },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
