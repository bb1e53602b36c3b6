import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { layoutStyles } from '../../styles/layout';

interface Props extends Omit<ScrollViewProps, 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, in a centered column. */
export const ScrollContent = (scrollViewProps: Props) => (
  <ScrollView
    // Lets a keyboard scroll content that has no control.
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    {...scrollViewProps}
    contentContainerStyle={layoutStyles.column}
  />
);
