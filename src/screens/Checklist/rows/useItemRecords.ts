import { shallowEqual } from 'react-redux';
import type { Item } from '../../../content/schema';
import { listItemRecords } from '../../../shared/episode/itemRecords';
import type { ItemRecord } from '../../../shared/episode/model';
import { selectRecords } from '../../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

export interface RowProps<RowItem extends Item> {
  checklistId: string;
  item: RowItem;
}

/** Renders the row again only when its own records change. */
export const useItemRecords = (checklistId: string, item: Item): ItemRecord[] =>
  useAppSelector(state => {
    const records = listItemRecords(selectRecords(state), checklistId, item);
    // An action that gives a drug shows only the first dose.
    return 'medicationItemIds' in item ? records.slice(0, 1) : records;
  }, shallowEqual);
