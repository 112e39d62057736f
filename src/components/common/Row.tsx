import { mdiChevronRight } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface RowWording {
  title: string;
  subtitle?: string;
  icon?: string;
  danger?: boolean;
}

interface Props extends RowWording {
  onPress?: () => void;
  disabled?: boolean;
  /** Takes the place of the chevron, inside the tappable area. */
  trailing?: ReactNode;
  /** A control of its own, beside the tappable area. */
  control?: ReactNode;
  'aria-label'?: string;
}

export function RowContent({ title, subtitle, icon, danger }: RowWording): ReactElement {
  return (
    <>
      {icon && <Icon path={icon} color={danger ? 'error' : 'fairway'} />}
      <Box style={rowStyles.grow}>
        <Text variant="strong" color={danger ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
      </Box>
    </>
  );
}

export const Chevron = (): ReactElement => <Icon path={mdiChevronRight} size={22} color="faint" />;

/** A line of a list, usually inside a flush card. */
export function Row({
  onPress,
  disabled,
  trailing,
  control,
  'aria-label': label,
  ...wording
}: Props): ReactElement {
  const chevron = onPress && !control && <Chevron />;
  const content = (
    <>
      <RowContent {...wording} />
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const style = [rowStyles.row, control ? rowStyles.grow : null];
  const row = onPress ? (
    <Tap onPress={onPress} disabled={disabled} aria-label={label} style={style}>
      {content}
    </Tap>
  ) : (
    <Box style={style}>{content}</Box>
  );
  if (!control) return row;
  return (
    <Box style={rowStyles.withControl}>
      {row}
      {control}
    </Box>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
    // A flush card would clip a focus ring drawn outside the row.
    outlineOffset: -2,
  },
  grow: { flex: 1 },
  withControl: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
