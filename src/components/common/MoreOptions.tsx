import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { pageContent } from './Page';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  label?: string;
  /** Shown while folded, so that a choice which is not the default is never out of sight. */
  summary?: string;
  startsOpen?: boolean;
  /** Unfolds it and keeps it so, as when a field inside has an error. */
  mustShow?: boolean;
}

/** Folds away the choices that most people leave alone. They are not drawn until it is opened. */
export function MoreOptions(props: Props): ReactElement {
  const { children, label = 'More options', summary, startsOpen = false, mustShow } = props;
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setIsOpen(true);
  return (
    <Box style={styles.options}>
      <Tap aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Icon path={isOpen ? mdiChevronUp : mdiChevronDown} color="primary" />
        <Box style={styles.words}>
          <Text variant="strong" color="primary">
            {label}
          </Text>
          {summary && !isOpen ? <Text variant="detail">{summary}</Text> : null}
        </Box>
      </Tap>
      {isOpen && children}
    </Box>
  );
}

const styles = StyleSheet.create({
  options: { gap: pageContent.gap },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.chip },
  words: { flex: 1 },
});
