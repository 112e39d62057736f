import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '@/components/common';

/** A browser shows no slides or back swipes, so it is spared the phone's animated cards, which are slow to start. */
function PlainStack(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, position) => {
      const isCovered = position !== state.index;
      return (
        <Box key={key} aria-hidden={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>
          {descriptors[key].render()}
        </Box>
      );
    }),
  );
}

export const createStack = createNavigatorFactory(PlainStack);

// Unlike `display: none`, this keeps the screen's layout and scroll position for the return.
// `contentVisibility` only spares the browser work, and Safari before 18 lacks it.
const styles = StyleSheet.create({
  covered: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
});
