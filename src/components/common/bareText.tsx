import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

export const bareText = (props: TextProps, style: TextProps['style']): ReactElement => (
  <Text maxFontSizeMultiplier={1.6} {...props} style={style} />
);
