import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectIsDownloading } from '../../shared/redux/phoneBook/selectors';
import { BLOOD_BANK_VALUES } from '../../shared/utils/phoneEntries';

export const EmptyPhoneBook = () => {
  const navigation = useNavigation();
  if (useAppSelector(selectIsDownloading)) {
    return <LoadingState message="Downloading your unit’s numbers" />;
  }
  return (
    <EmptyState
      icon="blood-bag"
      title="No numbers yet – add your blood bank first"
      message="Saved numbers appear on the checklists that need them."
    >
      <AppButton
        label="Add"
        icon="plus"
        isLarge
        onPress={() =>
          navigation.navigate('PhoneEntryEditor', {
            initialValues: BLOOD_BANK_VALUES,
          })
        }
      />
    </EmptyState>
  );
};
