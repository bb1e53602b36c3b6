import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PhoneEntryValues } from '../services/api/types';
import type { Continuation } from '../shared/episode/model';

export type RootStackParams = {
  Disclaimer: undefined;
  Home: undefined;
  Checklist: {
    checklistId: string;
    continuation?: Continuation;
  };
  References: { checklistId: string };
  Timeline: undefined;
  Events: undefined;
  PhoneBook: undefined;
  PhoneEntryEditor: {
    /** The entry to edit. Without it the editor adds one, starting from `initialValues`. */
    entryId?: string;
    initialValues?: Partial<PhoneEntryValues>;
  };
  SignIn: undefined;
  Import: undefined;
  History: undefined;
  Settings: undefined;
  HowTo: undefined;
  EarlierEvent: { episodeId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
