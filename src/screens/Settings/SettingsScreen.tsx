import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Card } from '../../components/common/Card';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { DisclaimerPoints } from '../../components/common/DisclaimerPoints';
import { GroupLabel } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SignInRow } from '../../components/phone/SignInRow';
import { CONTENT_VERSION } from '../../content';
import type { ScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { clearPersonalData } from '../../shared/redux/phoneBook/entryThunks';
import { selectLastSyncAt } from '../../shared/redux/phoneBook/selectors';
import { selectSession } from '../../shared/redux/phoneBook/sessionSlice';
import { signOut } from '../../shared/redux/phoneBook/sessionThunks';
import { formatDayAndTime } from '../../shared/utils/time';

type Overlay = 'signOut' | 'clearData' | 'disclaimer';

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const [overlay, setOverlay] = useState<Overlay>();
  const closeOverlay = () => setOverlay(undefined);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <GroupLabel>Institution</GroupLabel>
        {session ? (
          <Card>
            <ListRow
              icon="hospital-building"
              title={session.institution.name}
              subtitle={
                lastSyncAt
                  ? `Last updated ${formatDayAndTime(lastSyncAt, Date.now())}`
                  : 'Numbers not downloaded yet'
              }
            />
            <ListRow
              icon="logout"
              title="Sign out"
              onPress={() => setOverlay('signOut')}
            />
          </Card>
        ) : (
          <Card>
            <SignInRow />
          </Card>
        )}

        <GroupLabel>On this device</GroupLabel>
        <Card>
          <ListRow
            icon="timeline-clock-outline"
            title="Events"
            subtitle="Timelines from the last 24 hours"
            onPress={() => navigation.navigate('Events')}
          />
          <ListRow
            icon="trash-can-outline"
            tone="critical"
            title="Clear personal data"
            subtitle="Personal numbers and all events"
            onPress={() => setOverlay('clearData')}
          />
        </Card>

        <GroupLabel>About</GroupLabel>
        <Card>
          <ListRow
            icon="clipboard-text-outline"
            title="Content version"
            subtitle={CONTENT_VERSION}
          />
          <ListRow
            icon="shield-check-outline"
            title="Disclaimer"
            onPress={() => setOverlay('disclaimer')}
          />
        </Card>
        <AppText variant="secondary" color="textSecondary" isCentered>
          The Cairo typeface is by the Cairo Project Authors, under the SIL Open
          Font License 1.1.
        </AppText>
      </ScrollContent>

      {overlay === 'signOut' && session && (
        <ConfirmDialog
          title="Sign out?"
          message={`The shared numbers of ${session.institution.name} are removed from this device. Personal numbers stay.`}
          confirmLabel="Sign out"
          isDestructive
          onConfirm={() => {
            closeOverlay();
            dispatch(signOut(session.id));
          }}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'clearData' && (
        <ConfirmDialog
          title="Clear personal data?"
          message="This erases your personal numbers and every event on this device, including one in progress. It cannot be undone. Shared numbers stay."
          confirmLabel="Clear data"
          isDestructive
          onConfirm={() => {
            closeOverlay();
            dispatch(clearPersonalData());
          }}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'disclaimer' && (
        <BottomSheet title="Disclaimer" onDismiss={closeOverlay}>
          <DisclaimerPoints />
        </BottomSheet>
      )}
    </Screen>
  );
};
