import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChecklistScreen } from '../screens/Checklist/ChecklistScreen';
import { DisclaimerScreen } from '../screens/Disclaimer/DisclaimerScreen';
import { EarlierEventScreen } from '../screens/Events/EarlierEventScreen';
import { EventsScreen } from '../screens/Events/EventsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ReferencesScreen } from '../screens/References/ReferencesScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { selectIsDisclaimerAccepted } from '../shared/redux/disclaimerSlice';
import { useAppSelector } from '../shared/redux/hooks';
import { selectHasOpenModal } from '../shared/redux/overlaysSlice';
import { layoutStyles } from '../styles/layout';
import { useColors } from '../styles/theme';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export const AppNavigator = () => {
  const isDisclaimerAccepted = useAppSelector(selectIsDisclaimerAccepted);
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
