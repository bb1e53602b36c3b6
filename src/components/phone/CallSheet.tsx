import { View } from 'react-native';
import { useCopyText } from '../../shared/hooks/useCopyText';
import {
  useIsShortWindow,
  useWindowLayout,
} from '../../shared/hooks/useWindowLayout';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectEntry } from '../../shared/redux/phoneBook/selectors';
import type { PhoneEntry } from '../../shared/utils/phoneEntries';
import { buildDialString } from '../../shared/utils/phoneNumbers';
import { layoutStyles } from '../../styles/layout';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ErrorNotice } from '../common/ErrorNotice';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { CATEGORY_ICONS } from './categoryIcons';
import { useCall } from './useCall';

interface Props {
  entryId: string;
  onClose: () => void;
}

/** Reads the entry from the store, so that an open sheet follows an edit on another device. */
export const CallSheet = ({ entryId, onClose }: Props) => {
  const entry = useAppSelector(state => selectEntry(state, entryId));
  return entry ? (
    <EntrySheet entry={entry} onClose={onClose} />
  ) : (
    <BottomSheet
      title="Number removed"
      onDismiss={onClose}
      footer={<AppButton label="OK" variant="outlined" onPress={onClose} />}
    >
      <Notice message="This number is no longer in the phone book." />
    </BottomSheet>
  );
};

const EntrySheet = ({
  entry,
  onClose,
}: {
  entry: PhoneEntry;
  onClose: () => void;
}) => {
  const styles = useStyles();
  const copyText = useCopyText();
  const isLandscape = useWindowLayout() === 'landscape';
  const { canCall, hasDialFailed, placeCall } = useCall(entry, onClose);
  const hasNumber = entry.number !== '';

  const callButton = canCall && (
    <AppButton
      label="Call"
      icon="phone"
      isLarge
      ignoresDoubleTap
      onPress={placeCall}
      style={isLandscape ? styles.wideButton : styles.tallButton}
    />
  );
  const footer = (
    <>
      {!isLandscape && callButton}
      <View style={styles.buttons}>
        {isLandscape && callButton}
        {hasNumber && (
          <AppButton
            label="Copy"
            icon="content-copy"
            variant={canCall ? 'outlined' : 'filled'}
            ignoresDoubleTap
            onPress={() => copyText(buildDialString(entry), 'Number copied')}
            style={layoutStyles.fill}
          />
        )}
        <AppButton
          label={canCall ? 'Cancel' : 'Close'}
          variant="outlined"
          color="textSecondary"
          ignoresDoubleTap
          onPress={onClose}
          style={layoutStyles.fill}
        />
      </View>
    </>
  );
  return (
    <BottomSheet
      title={`Call ${entry.label}`}
      hidesTitle
      onDismiss={onClose}
      footer={footer}
    >
      <EntrySummary entry={entry} />
      {hasNumber && !canCall && (
        <Notice
          icon="phone-off"
          message="Calling not available on this device"
        />
      )}
      {canCall && hasDialFailed && (
        <ErrorNotice message="The call was not placed. Try again, or copy the number." />
      )}
    </BottomSheet>
  );
};

const EntrySummary = ({ entry }: { entry: PhoneEntry }) => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { label, number, extension, internalCode, category } = entry;
  return (
    <>
      <View style={styles.summary}>
        {!isShortWindow && (
          <View style={styles.icon}>
            <IconTile icon={CATEGORY_ICONS[category]} size={56} />
          </View>
        )}
        <AppText role="heading" variant="headline" isCentered>
          {label}
        </AppText>
        {number !== '' && (
          <View style={styles.number}>
            <AppText variant="display" isCentered style={styles.digits}>
              {number}
            </AppText>
            {extension !== null && (
              <AppText variant="headline" color="textSecondary">
                ext. {extension}
              </AppText>
            )}
          </View>
        )}
      </View>
      {internalCode !== null && (
        <View accessible style={styles.internalCode}>
          <Icon name="deskphone" />
          <AppText style={styles.internalCodeLabel}>
            From a hospital phone
          </AppText>
          <AppText variant={number === '' ? 'display' : 'headline'}>
            {internalCode}
          </AppText>
        </View>
      )}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  summary: { alignItems: 'center' },
  icon: { marginVertical: spacing.md },
  number: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  digits: { maxWidth: '100%' },
  internalCode: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  internalCodeLabel: { flex: 1, minWidth: 80 },
  buttons: { flexDirection: 'row', gap: spacing.md },
  tallButton: { minHeight: 64 },
  wideButton: { flex: 2 },
}));
