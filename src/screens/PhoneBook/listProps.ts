import type { ReactElement } from 'react';
import { listStyles } from '../../components/phone/listStyles';
import type { ListItem } from './listItems';

/** What the two modes of the phone book pass to their list. */
export interface ListProps {
  data: ListItem[];
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}

export const COMMON_LIST_PROPS = {
  contentContainerStyle: listStyles.content,
  initialNumToRender: 14,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
