import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChecklistScreen } from '../screens/Checklist/ChecklistScreen';
import { DisclaimerScreen } from '../screens/Disclaimer/DisclaimerScreen';
import { EarlierEventScreen } from '../screens/Events/EarlierEventScreen';
import { EventsScreen } from '../screens/Events/EventsScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { HowToScreen } from '../screens/HowTo/HowToScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { PhoneBookScreen } from '../screens/PhoneBook/PhoneBookScreen';
import { PhoneEntryEditorScreen } from '../screens/PhoneEntryEditor/PhoneEntryEditorScreen';
import { ReferencesScreen } from '../screens/References/ReferencesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { selectIsDisclaimerAccepted } from '../shared/redux/disclaimerSlice';
import { useAppSelector } from '../shared/redux/hooks';
import { selectHasOpenModal } from '../shared/redux/overlaysSlice';
import { selectIsSignedIn } from '../shared/redux/phoneBook/sessionSlice';
import { layoutStyles } from '../styles/layout';
import { useColors } from '../styles/theme';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export const AppNavigator = () => {
  const isDisclaimerAccepted = useAppSelector(selectIsDisclaimerAccepted);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <HiddenBehindModal>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isDisclaimerAccepted ? (
            <>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen
                name="Checklist"
                component={ChecklistScreen}
                getId={({ params }) => params.checklistId}
              />
              <Stack.Screen name="References" component={ReferencesScreen} />
              <Stack.Screen name="Timeline" component={TimelineScreen} />
              <Stack.Screen name="Events" component={EventsScreen} />
              <Stack.Screen
                name="EarlierEvent"
                component={EarlierEventScreen}
              />
              {/* With Metro's inline requires, getComponent keeps a screen's modules out of the launch. */}
              <Stack.Screen
                name="PhoneBook"
                getComponent={() => PhoneBookScreen}
              />
              <Stack.Screen
                name="PhoneEntryEditor"
                getComponent={() => PhoneEntryEditorScreen}
              />
              <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
              <Stack.Screen
                name="Settings"
                getComponent={() => SettingsScreen}
              />
              <Stack.Screen name="HowTo" getComponent={() => HowToScreen} />
              {isSignedIn && (
                <>
                  <Stack.Screen
                    name="Import"
                    getComponent={() => ImportScreen}
                  />
                  <Stack.Screen
                    name="History"
                    getComponent={() => HistoryScreen}
                  />
                </>
              )}
            </>
          ) : (
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </HiddenBehindModal>
  );
};

/** Keeps a screen reader inside the open sheet or dialog. */
const HiddenBehindModal = ({ children }: { children: ReactNode }) => {
  const hasOpenModal = useAppSelector(selectHasOpenModal);
  return (
    <View
      collapsable={false}
      importantForAccessibility={hasOpenModal ? 'no-hide-descendants' : 'auto'}
      style={layoutStyles.fill}
    >
      {children}
    </View>
  );
};
