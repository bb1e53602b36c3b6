import type { PhoneCategory } from '../../shared/utils/phoneCategories';
import type { IconName } from '../common/Icon';

export const CATEGORY_ICONS: Record<PhoneCategory, IconName> = {
  blood_bank: 'blood-bag',
  mtp: 'truck-fast-outline',
  code_team: 'account-group',
  lab: 'flask-outline',
  pharmacy: 'pill',
  other: 'phone',
};
